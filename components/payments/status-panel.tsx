import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { CenteredMessage } from "@/components/ui/centered-message";
import { joinClasses } from "@/components/ui/class-names";
import { Icon, type IconName } from "@/components/ui/icon";
import { SOFT_BACKGROUNDS } from "@/components/ui/tone-classes";
import type { Tone } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

interface StatusPanelProps {
  tone: Tone;
  /** A spinner replaces a missing icon. */
  icon?: IconName;
  title: string;
  message?: string;
}

export function StatusPanel({
  tone,
  icon,
  title,
  message,
}: Readonly<StatusPanelProps>): ReactNode {
  const colors = useThemeColors();

  return (
    <View aria-live="polite" className="items-center gap-1 py-2">
      <View
        aria-hidden
        className={joinClasses(
          "mb-2 size-18 items-center justify-center rounded-full",
          SOFT_BACKGROUNDS[tone],
        )}
      >
        {icon ? (
          <Icon name={icon} size={38} tone={tone} />
        ) : (
          <ActivityIndicator size="large" color={colors[tone]} />
        )}
      </View>
      <CenteredMessage title={title} message={message} titleVariant="heading" />
    </View>
  );
}
