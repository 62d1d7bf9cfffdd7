import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SheetProps } from "./bottom-sheet";
import { ConfirmSheet } from "./confirm-sheet";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface PermissionSheetProps extends SheetProps {
  icon: IconName;
  message: string;
  confirmLabel?: string;
  /** Defaults to opening the system settings, for a permission that was denied. */
  onConfirm?: () => unknown;
}

export function PermissionSheet({
  icon,
  message,
  confirmLabel,
  onConfirm = openSettings,
  ...sheetProps
}: Readonly<PermissionSheetProps>): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={confirmLabel ?? t("actions.openSettings")}
      cancelLabel={t("actions.notNow")}
      onConfirm={onConfirm}
    >
      <View className="flex-row items-center gap-4">
        <IconTile icon={icon} size={52} />
        <Text tone="muted" className="flex-1">
          {message}
        </Text>
      </View>
    </ConfirmSheet>
  );
}
