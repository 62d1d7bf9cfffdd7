import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import * as fc from "fast-check";

import { CorruptFileError } from "@/lib/downloads/encrypted-file";
import {
  createNodePlayback,
  encryptFile,
  runCommand,
  VIDEO_PATH,
} from "@/test/support/downloads/loopback";
import { registerCleanup } from "@/test/support/jest/cleanup";

const HEADER_SIZE = 32;
const CHUNK_SIZE = 262_144;
const RECORD_SIZE = CHUNK_SIZE + 28;

let directory: string;
let source: Buffer;
let encrypted: Buffer;
let validKey: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "mudarraj-loopback-"));
  const encryptedPath = path.join(directory, "lecture.enc");
  validKey = await encryptFile(VIDEO_PATH, encryptedPath);
  source = await readFile(VIDEO_PATH);
  encrypted = await readFile(encryptedPath);
});

afterAll(() => rm(directory, { recursive: true }));

async function serveFile(content = encrypted, key = validKey) {
  const filePath = path.join(directory, "served.enc");
  await writeFile(filePath, content);
  const { open, openReaders } = createNodePlayback();
  const onError = jest.fn();
  const { url, close } = await open({ path: filePath, key, onError });
  registerCleanup(async () => close());
  return { url, close, onError, openReaders };
}

function invertByte(offset: number) {
  const content = Buffer.from(encrypted);
  content[offset] ^= 0xff;
  return content;
}

function fetchRange(url: string, range: string) {
  return fetch(url, { headers: { Range: `bytes=${range}` } });
}

async function expectBody(response: Response, expected: Buffer) {
  expect(expected.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
}

async function openSocket(url: string) {
  const { hostname, port, pathname } = new URL(url);
  const socket = connect(Number(port), hostname);
  await once(socket, "connect");
  return { socket, pathname };
}

describe("a file that the server encrypted", () => {
  it("is read by ffprobe", async () => {
    const { url } = await serveFile();
    const { stdout } = await runCommand("ffprobe", [
      ...["-v", "error", "-show_streams", "-show_format", "-of", "json"],
      url,
    ]);
    const { streams, format } = JSON.parse(stdout);
    expect(streams).toMatchObject([
      { codec_name: "h264" },
      { codec_name: "aac" },
    ]);
    expect(Number(format.duration)).toBeCloseTo(600, 0);
  });

  it("equals the source when requested whole", async () => {
    const response = await fetch((await serveFile()).url);
    expect(response.status).toBe(200);
    await expectBody(response, source);
  });

  it("equals the source in random ranges", async () => {
    const { url } = await serveFile();
    const offset = fc.oneof(
      fc.nat(source.length - 1),
      fc.constantFrom(0, CHUNK_SIZE - 1, CHUNK_SIZE, source.length - 1),
    );
    await fc.assert(
      fc.asyncProperty(offset, offset, async (...offsets) => {
        const [first, last] = [Math.min(...offsets), Math.max(...offsets)];
        const response = await fetchRange(url, `${first}-${last}`);
        await expectBody(response, source.subarray(first, last + 1));
      }),
      { seed: 6, numRuns: 100 },
    );
  });

  it("serves concurrent connections their own ranges", async () => {
    const { url } = await serveFile();
    await Promise.all(
      [0, 100_000, 300_000, 600_000].map(async (start) =>
        expectBody(await fetchRange(url, `${start}-`), source.subarray(start)),
      ),
    );
  });
});

describe("requests", () => {
  it("answers AVPlayer's opening range with 206 and the total size", async () => {
    const response = await fetchRange((await serveFile()).url, "0-1");
    expect(response.status).toBe(206);
    expect(response.headers.get("Content-Range")).toBe(
      `bytes 0-1/${source.length}`,
    );
  });

  it("serves a suffix range", async () => {
    const response = await fetchRange((await serveFile()).url, "-500");
    await expectBody(response, source.subarray(-500));
  });

  it("answers HEAD with the size", async () => {
    const response = await fetch((await serveFile()).url, { method: "HEAD" });
    expect(response.headers.get("Content-Length")).toBe(String(source.length));
  });

  it.each(["99999999-", "5-4", "-0", "a-b"])(
    "answers 416 for the range %s",
    async (range) => {
      expect((await fetchRange((await serveFile()).url, range)).status).toBe(
        416,
      );
    },
  );

  it("answers 404 for a path without the token", async () => {
    const { url } = await serveFile();
    expect((await fetch(new URL("/lecture.mp4", url))).status).toBe(404);
  });

  it("reads a head that arrives in two packets", async () => {
    const { socket, pathname } = await openSocket((await serveFile()).url);
    socket.write(`GET ${pathname} HTTP/1.1\r\nran`);
    await setImmediate();
    socket.write("ge: bytes=0-1\r\n\r\n");
    const [data] = await once(socket, "data");
    socket.destroy();
    expect(String(data)).toMatch(/^HTTP\/1.1 206/);
  });

  it("closes a connection whose head exceeds 8 KB", async () => {
    const { socket } = await openSocket((await serveFile()).url);
    socket.resume().write("x".repeat(9000));
    await once(socket, "close");
    expect(socket.bytesRead).toBe(0);
  });

  it("releases the file without an error when the player disconnects", async () => {
    const { url, onError, openReaders } = await serveFile();
    const { socket, pathname } = await openSocket(url);
    socket.write(`GET ${pathname} HTTP/1.1\r\n\r\n`);
    await once(socket, "data");
    socket.destroy();
    while (openReaders.size > 0) await setImmediate();
    expect(onError).not.toHaveBeenCalled();
  });

  it("refuses connections after close", async () => {
    const { url, close } = await serveFile();
    close();
    await expect(fetch(url)).rejects.toThrow("fetch failed");
  });
});

describe("refusals", () => {
  const SECOND_RECORD_OFFSET = HEADER_SIZE + RECORD_SIZE;

  it("refuses a wrong key", async () => {
    await expect(
      serveFile(encrypted, randomBytes(32).toString("base64")),
    ).rejects.toThrow(CorruptFileError);
  });

  it.each([
    ["by 100 bytes", -100],
    ["at a record's end", SECOND_RECORD_OFFSET],
    ["inside the header", 10],
  ])("refuses a file truncated %s", async (_, end) => {
    await expect(serveFile(encrypted.subarray(0, end))).rejects.toThrow(
      CorruptFileError,
    );
  });

  it("refuses a change to any byte of the header", async () => {
    for (let offset = 0; offset < HEADER_SIZE; offset++) {
      await expect(serveFile(invertByte(offset))).rejects.toThrow(
        CorruptFileError,
      );
    }
  });

  it("answers 500 for a range that starts in a changed chunk", async () => {
    const { url } = await serveFile(invertByte(SECOND_RECORD_OFFSET + 500));
    expect((await fetchRange(url, `${CHUNK_SIZE}-`)).status).toBe(500);
  });

  it("ends the body before a changed chunk and reports it", async () => {
    const { url, onError } = await serveFile(
      invertByte(SECOND_RECORD_OFFSET + 500),
    );
    await expect((await fetch(url)).arrayBuffer()).rejects.toThrow();
    expect(onError).toHaveBeenCalledWith(expect.any(CorruptFileError));
  });

  it("refuses a record copied to another index", async () => {
    const content = Buffer.from(encrypted);
    encrypted.copy(
      content,
      SECOND_RECORD_OFFSET,
      HEADER_SIZE,
      SECOND_RECORD_OFFSET,
    );
    const { url } = await serveFile(content);
    expect((await fetchRange(url, `${CHUNK_SIZE}-`)).status).toBe(500);
  });
});
