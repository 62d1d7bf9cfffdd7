import type { Clock } from "@/lib/device/clock";

import { ApiError, CLIENT_ERROR_CODES } from "./errors";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with any HTTP response; rejects with an `ApiError` when none arrives. */
export type Transport = (
  request: Request,
  timeoutMs?: number,
) => Promise<Response>;

interface TransportOptions {
  clock: Clock;
  /** The server read its clock at most `maxAgeMs` ago. */
  onServerTime(serverTimeMs: number, maxAgeMs: number): void;
}

export function createTransport({
  clock,
  onServerTime,
}: TransportOptions): Transport {
  return async (request, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
    request.signal.addEventListener("abort", abortRequest);
    const startMs = clock.getMonotonicMs();
    try {
      const response = await fetch(request, { signal: controller.signal });
      const serverTimeMs = Date.parse(response.headers.get("Date") ?? "");
      if (!Number.isNaN(serverTimeMs))
        onServerTime(serverTimeMs, clock.getMonotonicMs() - startMs);
      // Reading the body here puts a transfer that stalls halfway under the timeout.
      const body = await response.text();
      return new Response(body || null, {
        status: response.status,
        headers: response.headers,
      });
    } catch (error) {
      if (request.signal.aborted) throw error;
      throw controller.signal.aborted
        ? new ApiError(
            CLIENT_ERROR_CODES.timeout,
            0,
            `No response within ${timeoutMs} ms`,
          )
        : new ApiError(CLIENT_ERROR_CODES.network, 0, String(error));
    } finally {
      cancelTimeout();
      request.signal.removeEventListener("abort", abortRequest);
    }
  };
}
