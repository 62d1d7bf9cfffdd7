/** Codes that the client makes; all others come from the server. */
export const CLIENT_ERROR_CODES = {
  network: "network_error",
  timeout: "timeout",
  payloadTooLarge: "payload_too_large",
  unexpectedResponse: "unexpected_response",
} as const;

const RETRYABLE_STATUSES = [401, 408, 429];

/** `code` selects the translated text; `message` is technical English. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: string;
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;

  constructor(code: string, status: number, message: string) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** True when our server refused the request and would refuse it again. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status) &&
    error.code !== CLIENT_ERROR_CODES.unexpectedResponse
  );
}

/** A 401 without our error code comes from a proxy, and says nothing about the session. */
export function isSessionRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status === 401 &&
    error.code !== CLIENT_ERROR_CODES.unexpectedResponse
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  // A proxy answers with its own HTML page, for 413 before the server is reached.
  const body: { code?: unknown; detail?: unknown } | null = await response
    .json()
    .catch(() => null);
  if (typeof body?.code === "string") {
    return new ApiError(body.code, status, String(body.detail));
  }
  const code =
    status === 413
      ? CLIENT_ERROR_CODES.payloadTooLarge
      : CLIENT_ERROR_CODES.unexpectedResponse;
  return new ApiError(code, status, `HTTP ${status} without an error code`);
}
