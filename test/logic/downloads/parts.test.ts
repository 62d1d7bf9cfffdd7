import { setImmediate } from "node:timers/promises";

import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import {
  fetchPart,
  getNextPartBytes,
  MAX_PART_BYTES,
  MIN_PART_BYTES,
  STALL_TIMEOUT_MS,
} from "@/lib/downloads/parts";

const SLOW_LINK_BYTES_PER_SEC = 400_000 / 8;

/** Requests a part whose body the test delivers. */
async function startPart(length: number, status = 206) {
  const clock = createFakeClock(createMemoryStorage());
  let body!: ReadableStreamDefaultController<Uint8Array>;
  jest.spyOn(globalThis, "fetch").mockImplementation(async (_, init) => {
    init?.signal?.addEventListener("abort", () => body.error("aborted"));
    const stream = new ReadableStream({
      start: (value) => void (body = value),
    });
    return new Response(stream, { status });
  });
  const { signal } = new AbortController();
  const range = { start: 0, end: length };
  const result = fetchPart("http://media.test", range, { clock, signal }).catch(
    (error) => error,
  );
  await setImmediate();
  return { body, clock, result };
}

afterEach(() => jest.restoreAllMocks());

it("receives the largest part at 400 kbit/s without a timeout", async () => {
  const { body, clock, result } = await startPart(MAX_PART_BYTES);
  for (let left = MAX_PART_BYTES; left > 0; left -= SLOW_LINK_BYTES_PER_SEC) {
    clock.advance(1000);
    body.enqueue(new Uint8Array(Math.min(left, SLOW_LINK_BYTES_PER_SEC)));
    await setImmediate();
  }
  body.close();
  expect((await result).length).toBe(MAX_PART_BYTES);
});

it("fails as a network error when the body stalls", async () => {
  const { clock, result } = await startPart(1000);
  clock.advance(STALL_TIMEOUT_MS);
  expect(await result).toMatchObject({ code: "network_error" });
});

it("refuses a 200, such as a captive portal's page", async () => {
  const { result } = await startPart(1000, 200);
  expect(await result).toMatchObject({ code: "unexpected_response" });
});

it("refuses a body longer than the range", async () => {
  const { body, result } = await startPart(1000);
  body.enqueue(new Uint8Array(1001));
  expect(await result).toMatchObject({ name: "PartLengthError" });
});

it.each([
  ["3 s of data at 400 kbit/s", SLOW_LINK_BYTES_PER_SEC, 150_000],
  ["the minimum at 50 kbit/s", 6250, MIN_PART_BYTES],
  ["the maximum at 100 Mbit/s", 12_500_000, MAX_PART_BYTES],
])("settles the part size at %s", (_, bytesPerSec, expected) => {
  let partBytes = MIN_PART_BYTES;
  for (let count = 0; count < 10; count++)
    partBytes = getNextPartBytes(partBytes, (partBytes / bytesPerSec) * 1000);
  expect(partBytes).toBe(expected);
});
