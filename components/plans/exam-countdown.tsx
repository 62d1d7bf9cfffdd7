import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";

import { GradientSurface } from "@/components/ui/gradient-surface";
import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { BRAND_GRADIENT } from "@/constants/theme";
import { useCountdownLabel } from "@/hooks/plans/use-countdown-label";
import { useFormat } from "@/hooks/use-format";
import type { LocalDate } from "@/lib/calendar/local-date";

interface ExamCountdownProps {
  examDate: LocalDate;
  subtitle: string;
  icon: IconName;
  onPress: () => void;
}

export function ExamCountdown({
  examDate,
  subtitle,
  icon,
  onPress,
}: Readonly<ExamCountdownProps>): ReactNode {
  const format = useFormat();
  const countdownLabel = useCountdownLabel(examDate);
  const date = parseISO(examDate);
  const dateStyle = { color: BRAND_GRADIENT[1] };

  return (
    <Pressable onPress={() => onPress()}>
      <GradientSurface className="flex-row items-center gap-3.5 p-4">
        <View className="min-w-16 items-center rounded-xl bg-on-color px-2 pt-1.5">
          <Text variant="micro" weight="semibold" style={dateStyle}>
            {format.month(date)}
          </Text>
          <Text variant="heading" className="-mt-1" style={dateStyle}>
            {format.number(date.getDate())}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="section" tone="on-color">
            {countdownLabel}
          </Text>
          <Text variant="caption" tone="on-color" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Icon name={icon} size={20} tone="on-color" />
      </GradientSurface>
    </Pressable>
  );
}
