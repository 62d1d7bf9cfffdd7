import { useErrorMessage } from "@/hooks/use-error-message";
import { useHaptics } from "@/hooks/use-haptics";
import { useServices } from "@/hooks/use-services";
import { PasskeyError } from "@/lib/device/passkeys";
import { reportUnexpectedError } from "@/services/background-errors";

import { showToast } from "./toast";

/** Returns the rejection handler of an action that has no sheet or field for its error. */
export function useErrorToast(): (error: unknown) => void {
  const { errorReporter } = useServices().adapters;
  const getErrorMessage = useErrorMessage();
  const haptics = useHaptics();

  return (error) => {
    haptics.playError();
    showToast(getErrorMessage(error), "error");
    // The other passkey codes describe the device's setup, not a defect.
    if (error instanceof PasskeyError && error.code !== "passkey_failed")
      return;
    reportUnexpectedError(errorReporter, error);
  };
}
