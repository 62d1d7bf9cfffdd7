import { FAILURE_BODY, type RequestRules } from "../request-rules";
import { sendRequest } from "../server/send-request";

async function fetchBuffered(request: Request): Promise<Response> {
  const response = await sendRequest(request);
  await response.clone().arrayBuffer();
  return response;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener("abort", () => reject(signal.reason)),
  );
}

/** Sends the app's requests through `rules`. */
export function interceptFetch(rules: RequestRules): void {
  globalThis.fetch = async (input, init) => {
    const request = new Request(input, init);
    const outcome = await Promise.race([
      rules.getOutcome(request.method, request.url),
      rejectOnAbort(request.signal),
    ]);
    if (outcome === "send") return rules.trackTransfer(fetchBuffered(request));
    if (outcome === "abort") throw new TypeError("Network request failed");
    return new Response(FAILURE_BODY, {
      status: outcome,
      headers: { "Content-Type": "application/json" },
    });
  };
}
