import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";

export function useAddPasskey(): () => Promise<void> {
  const { t } = useTranslation("account");
  const { passkeys } = useAccount();

  return async () => {
    if (await passkeys.register()) showToast(t("passkeys.added"));
  };
}
