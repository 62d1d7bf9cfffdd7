import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { useErrorToast } from "@/components/ui/use-error-toast";
import type { TileColor } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";
import { usePendingAction } from "@/hooks/use-pending-action";
import { useThemeColors } from "@/hooks/use-theme-colors";

interface ActionRowProps {
  icon: IconName;
  color: TileColor;
  label: string;
  onPress: () => Promise<unknown>;
}

/** A row that runs an action which needs the server, with its progress and its failure. */
export function ActionRow({
  onPress,
  ...rowProps
}: Readonly<ActionRowProps>): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const { isPending, run } = usePendingAction(() => onPress().catch(showError));

  return (
    <Row
      {...rowProps}
      description={isOffline ? t("offline.actionDisabled") : undefined}
      disabled={isOffline || isPending}
      showsChevron={false}
      trailing={
        isPending && (
          <View aria-hidden>
            <ActivityIndicator color={colors.muted} />
          </View>
        )
      }
      onPress={run}
    />
  );
}
