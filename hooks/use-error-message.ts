import { useLocalization } from "./use-localization";

export function useErrorMessage(): (error: unknown) => string {
  return useLocalization().getErrorMessage;
}
