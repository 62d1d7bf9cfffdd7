import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { useCountdown } from "@/hooks/use-countdown";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { CODE_RESEND_INTERVAL_SEC } from "@/lib/auth/inputs";

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({
  email,
  onSent,
}: Readonly<ResendCodeButtonProps>): ReactNode {
  const { t } = useTranslation("auth");
  const format = useFormat();
  const showError = useErrorToast();
  const { session } = useServices();
  const { remainingSec, restart } = useCountdown(CODE_RESEND_INTERVAL_SEC);

  async function resendCode(): Promise<void> {
    try {
      await session.requestCode(email);
      restart();
      onSent();
      showToast(t("verify.resent"));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Button
      variant="plain"
      size="small"
      label={
        remainingSec > 0
          ? t("verify.resendIn", { time: format.clock(remainingSec) })
          : t("verify.resend")
      }
      disabled={remainingSec > 0}
      onPress={resendCode}
    />
  );
}
