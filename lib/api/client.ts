import createClient, { type Client } from "openapi-fetch";

import { readApiError } from "./errors";
import type { paths } from "./schema";
import type { Transport } from "./transport";

/**
 * Every call rejects with an `ApiError` unless the status is 2xx. The option
 * `timeoutMs` replaces the default timeout.
 */
export type ApiClient = Client<paths>;

export function createApiClient(
  baseUrl: string,
  transport: Transport,
): ApiClient {
  return createClient<paths>({
    baseUrl,
    // openapi-fetch copies a call's unknown options onto the request.
    async fetch(request: Request & { timeoutMs?: number }) {
      const response = await transport(request, request.timeoutMs);
      if (!response.ok) throw await readApiError(response);
      return response;
    },
  });
}

/** Returns the body of a call: `await readData(api.GET("/me"))`. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  // openapi-fetch omits `data` only on an error status, which has rejected by now.
  return (await call).data as Data;
}
