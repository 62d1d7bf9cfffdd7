import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useGoBack } from "@/hooks/use-go-back";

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
  const goBack = useGoBack();

  return (
    <IconButton
      icon="chevron-back"
      label={t("actions.back")}
      variant={variant}
      onPress={onPress ?? goBack}
    />
  );
}
