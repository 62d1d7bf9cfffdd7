import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { nativeDownloadPlayback } from "@/lib/device/native/download-playback";
import { CorruptFileError } from "@/lib/downloads/encrypted-file";
import { encryptFile, VIDEO_PATH } from "@/test/support/downloads/loopback";
import { registerCleanup } from "@/test/support/jest/cleanup";
import { Paths } from "@/test/support/mocks/expo-file-system";

// The socket library's own JavaScript runs; only its native module is replaced.
jest.mock("react-native-tcp-socket", () => {
  require("react-native").NativeModules.TcpSockets =
    require("@/test/support/mocks/tcp-sockets").tcpSockets;
  return jest.requireActual("react-native-tcp-socket");
});
jest.mock("expo-crypto", () => require("@/test/support/mocks/expo-crypto"));
jest.mock("expo-file-system", () =>
  require("@/test/support/mocks/expo-file-system"),
);

const FILE_NAME = "lecture.enc";
let validKey: string;

beforeAll(async () => {
  Paths.document = mkdtempSync(path.join(tmpdir(), "mudarraj-native-"));
  validKey = await encryptFile(
    VIDEO_PATH,
    path.join(Paths.document, FILE_NAME),
  );
});

afterAll(() => rmSync(Paths.document, { recursive: true }));

function openPlayback(key: string) {
  return nativeDownloadPlayback.open({
    path: FILE_NAME,
    key,
    onError: console.error,
  });
}

it("serves a range of partial and whole chunks through the phone's adapters", async () => {
  const { url, close } = await openPlayback(validKey);
  registerCleanup(async () => close());
  const response = await fetch(url, { headers: { Range: "bytes=7-599999" } });

  const expected = readFileSync(VIDEO_PATH).subarray(7, 600_000);
  expect(expected.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it("refuses a wrong key", async () => {
  await expect(
    openPlayback(Buffer.alloc(32).toString("base64")),
  ).rejects.toThrow(CorruptFileError);
});
