import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Logo } from "@/components/ui/logo";
import { Notice } from "@/components/ui/notice";
import { PageScreen } from "@/components/ui/screen";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePendingAction } from "@/hooks/use-pending-action";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { ApiError } from "@/lib/api/errors";
import {
  isEmailAddress,
  MAX_EMAIL_LENGTH,
  normalizeEmail,
} from "@/lib/auth/inputs";

import { AuthHeading } from "./auth-heading";
import { PasskeySignInButton } from "./passkey-sign-in-button";

/** The server sent a code to this address moments ago, and that code is still valid. */
function isCodeAlreadySent(error: unknown): boolean {
  return error instanceof ApiError && error.code === "code_too_soon";
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { preferences, session } = useServices();
  const { hasExpired } = useSession();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: "" },
  });

  const submission = usePendingAction(
    handleSubmit(async (values) => {
      const email = normalizeEmail(values.email);
      try {
        await session.requestCode(email);
      } catch (error) {
        if (!isCodeAlreadySent(error))
          return setError("email", { message: getErrorMessage(error) });
      }
      router.push({ pathname: "/verify", params: { email } });
    }),
  );

  return (
    <PageScreen
      onBack={() => preferences.setState({ language: null })}
      footer={
        <>
          <Button
            label={t("signIn.submit")}
            loading={submission.isPending}
            onPress={submission.run}
          />
          <PasskeySignInButton />
        </>
      }
    >
      <AuthHeading title={t("signIn.title")} message={t("signIn.message")}>
        <Logo size={44} />
      </AuthHeading>
      {hasExpired && (
        <Notice tone="warning" message={t("signIn.sessionExpired")} />
      )}
      <FormTextField
        control={control}
        name="email"
        rules={{
          validate: (email) =>
            isEmailAddress(email) || t("signIn.emailInvalid"),
        }}
        label={t("signIn.emailLabel")}
        hint={t("signIn.emailHint")}
        placeholder="name@university.edu"
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
        onSubmitEditing={submission.run}
      />
    </PageScreen>
  );
}
