import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useWeekRowStyle } from "@/hooks/plans/use-week-row-style";
import { useFormat } from "@/hooks/use-format";
import { toggleItem, toIsoWeekday } from "@/lib/therapy/schedule";

interface WeekdayPickerProps {
  /** 1 for Monday to 7 for Sunday. */
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayPicker({
  value,
  onChange,
}: Readonly<WeekdayPickerProps>): ReactNode {
  const format = useFormat();
  const weekStyle = useWeekRowStyle();

  return (
    <View className="flex-row" style={weekStyle}>
      {format.weekdays.map((weekday) => {
        const isoWeekday = toIsoWeekday(weekday);
        const isSelected = value.includes(isoWeekday);
        const tone = isSelected ? "accent" : "muted";
        return (
          <Pressable
            key={weekday}
            haptic
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(value, isoWeekday))}
            className="flex-1 px-0.5"
          >
            <View
              className={joinClasses(
                "items-center gap-1 rounded-xl py-2.5",
                isSelected ? "bg-accent-soft" : "bg-fill",
              )}
            >
              <Text
                maxFontSizeMultiplier={1.1}
                variant="micro"
                weight="semibold"
                tone={tone}
                numberOfLines={1}
              >
                {format.weekday(weekday, "short")}
              </Text>
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={20}
                tone={tone}
              />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
