import { ApiError } from "@/lib/api/errors";
import type { ErrorReporter } from "@/lib/device/error-reporter";

/** For work that nobody awaits: a failed request is expected and runs again later. */
export function reportUnexpectedError(
  errorReporter: ErrorReporter,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) errorReporter.report(error);
}
