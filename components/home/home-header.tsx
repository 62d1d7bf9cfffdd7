import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NotificationBell } from "@/components/notifications/notification-bell";
import { preventLineBreaks } from "@/components/ui/prevent-line-breaks";
import { Text } from "@/components/ui/text";
import { useWindowSizeClass } from "@/components/ui/use-window-size-class";
import { useDeviceTimeMs } from "@/hooks/use-device-time";
import { useFormat } from "@/hooks/use-format";
import { useMe } from "@/hooks/use-me";
import { getDayPeriod, getGivenName } from "@/lib/home/greeting";

/** The bell shares the date's row, because the greeting needs the full width to fit on one line. */
export function HomeHeader(): ReactNode {
  const { t } = useTranslation("home");
  const format = useFormat();
  const { isNarrow } = useWindowSizeClass();
  const now = new Date(useDeviceTimeMs());
  const name = preventLineBreaks(getGivenName(useMe().displayName ?? ""));

  return (
    <View>
      <View className="-me-2 flex-row items-center gap-2">
        <Text tone="muted" className="flex-1">
          {format.weekdayDate(now)}
        </Text>
        <NotificationBell />
      </View>
      <Text
        role="heading"
        variant={isNarrow ? "heading" : "title"}
        numberOfLines={2}
      >
        {t(`greeting.${getDayPeriod(now.getHours())}`, { name })}
      </Text>
    </View>
  );
}
