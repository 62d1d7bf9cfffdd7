import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";
import { useFormat } from "@/hooks/use-format";
import { convertToIsoWeekday } from "@/lib/plans/calendar";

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

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {format.weekdays.map((weekday) => {
        const isoWeekday = convertToIsoWeekday(weekday);
        const isSelected = value.includes(isoWeekday);
        const others = value.filter((other) => other !== isoWeekday);
        return (
          <Chip
            key={weekday}
            label={format.weekday(weekday, "long")}
            selected={isSelected}
            onPress={() =>
              onChange(isSelected ? others : [...others, isoWeekday])
            }
          />
        );
      })}
    </View>
  );
}
