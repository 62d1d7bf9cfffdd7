import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { usePasskeyAvailability } from "@/hooks/account/use-passkeys";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { useServices } from "@/hooks/use-services";
import { signInWithPasskey } from "@/services/passkeys/sign-in";

export function PasskeySignInButton(): ReactNode {
  const { t } = useTranslation("auth");
  const services = useServices();
  const showError = useErrorToast();
  const isAvailable = usePasskeyAvailability();
  // Above the keyboard of a small phone, a second button would cover the address field.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  if (!isAvailable || isKeyboardOpen) return null;

  return (
    <Button
      variant="tinted"
      icon="finger-print"
      label={t("signIn.passkey")}
      onPress={() => signInWithPasskey(services).catch(showError)}
    />
  );
}
