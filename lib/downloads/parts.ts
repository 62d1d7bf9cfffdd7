import { ApiError, CLIENT_ERROR_CODES, readApiError } from "@/lib/api/errors";
import type { Clock } from "@/lib/device/clock";

import type { ByteRange } from "./http";

export const MIN_PART_BYTES = 128 * 1024;
export const MAX_PART_BYTES = 4 * 1024 ** 2;
const MAX_PART_GROWTH = 2;
const TARGET_PART_DURATION_MS = 3000;
/** Measured from the last byte received, so a slow link never reaches it. */
export const STALL_TIMEOUT_MS = 30_000;

/** The response ended normally with fewer or more bytes than the range has. */
export class PartLengthError extends Error {
  override readonly name = "PartLengthError";
}

/** Sizes a part to last a few seconds, which is all that a dropped connection loses. */
export function getNextPartBytes(
  partBytes: number,
  durationMs: number,
): number {
  const growth = Math.min(
    TARGET_PART_DURATION_MS / durationMs,
    MAX_PART_GROWTH,
  );
  const nextBytes = Math.round(partBytes * growth);
  return Math.min(Math.max(nextBytes, MIN_PART_BYTES), MAX_PART_BYTES);
}

async function readBody(
  { body }: Response,
  expectedLength: number,
  onData: () => void,
): Promise<Uint8Array> {
  const part = new Uint8Array(expectedLength);
  const reader = body?.getReader();
  let length = 0;
  while (reader && length <= expectedLength) {
    const { done, value } = await reader.read();
    if (done) break;
    onData();
    if (length + value.length <= expectedLength) part.set(value, length);
    length += value.length;
  }
  if (length === expectedLength) return part;
  throw new PartLengthError(
    `Received ${length} bytes; expected ${expectedLength}`,
  );
}

/** Rejects with `PartLengthError` or an `ApiError`. */
export async function fetchPart(
  url: string,
  { start, end }: ByteRange,
  { clock, signal }: { clock: Clock; signal: AbortSignal },
): Promise<Uint8Array> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let cancelTimeout = clock.startTimer(abortRequest, STALL_TIMEOUT_MS);

  function restartTimeout(): void {
    cancelTimeout();
    cancelTimeout = clock.startTimer(abortRequest, STALL_TIMEOUT_MS);
  }

  signal.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(url, {
      headers: { Range: `bytes=${start}-${end - 1}` },
      signal: controller.signal,
    });
    if (!response.ok) throw await readApiError(response);
    // A 200 is a captive portal's page, or the whole file from a proxy that ignores Range.
    if (response.status !== 206) {
      throw new ApiError(
        CLIENT_ERROR_CODES.unexpectedResponse,
        response.status,
        `HTTP ${response.status} for a Range request; expected 206`,
      );
    }
    return await readBody(response, end - start, restartTimeout);
  } catch (error) {
    abortRequest();
    if (error instanceof ApiError || error instanceof PartLengthError)
      throw error;
    throw new ApiError(CLIENT_ERROR_CODES.network, 0, String(error));
  } finally {
    cancelTimeout();
    signal.removeEventListener("abort", abortRequest);
  }
}
