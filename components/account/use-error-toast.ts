import { showToast } from "@/components/ui/toast";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useServices } from "@/hooks/use-services";
import { PasskeyError } from "@/lib/device/passkeys";
import { reportUnexpectedError } from "@/services/background-errors";

/** Returns the rejection handler of an action that has no sheet or field for its error. */
export function useErrorToast(): (error: unknown) => void {
  const { errorReporter } = useServices().adapters;
  const getErrorMessage = useErrorMessage();

  return (error) => {
    showToast(getErrorMessage(error), "error");
    if (error instanceof PasskeyError && error.code !== "passkey_failed")
      return;
    reportUnexpectedError(errorReporter, error);
  };
}
