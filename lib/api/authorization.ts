import type { Transport } from "./transport";

export interface TokenSource {
  getAccessToken(): string;
  /** Returns a successor to `rejectedToken`; concurrent callers share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Called when the server refuses a token that was just refreshed. */
  expire(): void;
}

/** Adds the bearer token, and repeats a request once after a 401. */
export function authorizeTransport(
  transport: Transport,
  tokens: TokenSource,
): Transport {
  return async (request, timeoutMs) => {
    function sendRequest(token: string): Promise<Response> {
      const attempt = request.clone();
      attempt.headers.set("Authorization", `Bearer ${token}`);
      return transport(attempt, timeoutMs);
    }

    const accessToken = tokens.getAccessToken();
    const response = await sendRequest(accessToken);
    if (response.status !== 401) return response;

    const refreshedToken = await tokens.refreshAccessToken(accessToken);
    const retryResponse = await sendRequest(refreshedToken);
    if (retryResponse.status === 401) tokens.expire();
    return retryResponse;
  };
}
