import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useWeekRowStyle } from "@/hooks/use-week-row-style";
import { type IsoWeekday, toIsoWeekday } from "@/lib/calendar/weekday";

import { joinClasses } from "./class-names";
import { FieldGroup } from "./field-group";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { toggleItem } from "./toggle-item";
import { SOFT_BACKGROUNDS } from "./tone-classes";

interface WeekdayPickerProps {
  label: string;
  value: IsoWeekday[];
  onChange: (value: IsoWeekday[]) => void;
  tone?: "accent" | "therapy";
  error?: string;
}

export function WeekdayPicker({
  label,
  value,
  onChange,
  tone = "accent",
  error,
}: Readonly<WeekdayPickerProps>): ReactNode {
  const format = useFormat();
  const weekStyle = useWeekRowStyle();

  return (
    <FieldGroup
      label={label}
      error={error}
      className="flex-row"
      style={weekStyle}
    >
      {format.weekdays.map((weekday) => {
        const isoWeekday = toIsoWeekday(weekday);
        const name = format.weekday(weekday, "short");
        const isSelected = value.includes(isoWeekday);
        const contentTone = isSelected ? tone : "muted";
        return (
          <Pressable
            key={weekday}
            haptic
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(value, isoWeekday))}
            className="flex-1 px-0.5"
          >
            <View
              className={joinClasses(
                "items-center gap-1 rounded-xl py-2.5",
                isSelected ? SOFT_BACKGROUNDS[tone] : "bg-fill",
              )}
            >
              <Text
                maxFontSizeMultiplier={1.1}
                variant="micro"
                weight="semibold"
                tone={contentTone}
                numberOfLines={1}
              >
                {name}
              </Text>
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={20}
                tone={contentTone}
              />
            </View>
          </Pressable>
        );
      })}
    </FieldGroup>
  );
}
