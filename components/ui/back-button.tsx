import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, type IconButtonVariant } from "./icon-button";

interface BackButtonProps {
  variant?: IconButtonVariant;
  onPress?: () => void;
}

export function BackButton({
  variant,
  onPress,
}: Readonly<BackButtonProps>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  // A page that a deep link opened has no history.
  function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace("/");
  }

  return (
    <IconButton
      icon="chevron-back"
      label={t("actions.back")}
      variant={variant}
      onPress={onPress ?? goBack}
    />
  );
}
