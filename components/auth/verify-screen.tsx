import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { PageScreen } from "@/components/ui/screen";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useHaptics } from "@/hooks/use-haptics";
import { usePendingAction } from "@/hooks/use-pending-action";
import { useServices } from "@/hooks/use-services";
import { CODE_LENGTH } from "@/lib/auth/inputs";
import { queuePasskeyOffer } from "@/services/passkeys/sign-in";

import { AuthHeading } from "./auth-heading";
import { CodeField } from "./code-field";
import { ResendCodeButton } from "./resend-code-button";

export function VerifyScreen({
  email,
}: Readonly<{ email: string }>): ReactNode {
  const { t } = useTranslation("auth");
  const haptics = useHaptics();
  const getErrorMessage = useErrorMessage();
  const services = useServices();
  const { control, handleSubmit, setError, reset } = useForm({
    defaultValues: { code: "" },
  });
  const { field, fieldState } = useController({ control, name: "code" });

  const submission = usePendingAction(
    handleSubmit(async ({ code }) => {
      try {
        await services.session.signInWithCode(email, code);
        void queuePasskeyOffer(services);
        haptics.playSuccess();
      } catch (error) {
        haptics.playError();
        setError("code", { message: getErrorMessage(error) });
      }
    }),
  );

  function changeCode(code: string): void {
    // A seventh digit leaves the code unchanged and must not spend another attempt.
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === CODE_LENGTH) void submission.run();
  }

  return (
    <PageScreen
      footer={
        <Button
          label={t("verify.submit")}
          disabled={field.value.length < CODE_LENGTH}
          loading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <AuthHeading
        title={t("verify.title")}
        message={t("verify.message", { email })}
      >
        <Icon name="mail-unread" size={30} tone="on-color" />
      </AuthHeading>
      <CodeField
        label={t("verify.codeLabel")}
        value={field.value}
        onChange={changeCode}
        error={fieldState.error?.message}
      />
      <ResendCodeButton email={email} onSent={() => reset()} />
    </PageScreen>
  );
}
