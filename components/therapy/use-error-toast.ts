import { showToast } from "@/components/ui/toast";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useHaptics } from "@/hooks/use-haptics";

export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const haptics = useHaptics();

  return (error) => {
    haptics.playError();
    showToast(getErrorMessage(error), "error");
  };
}
