import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChoiceTile } from "@/components/therapy/choice-tile";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { useWeekRowStyle } from "@/hooks/use-week-row-style";
import {
  joinTimeOfDay,
  splitTimeOfDay,
  type TimeOfDay,
} from "@/lib/calendar/time-of-day";

interface StartTimeFieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

const HOURS = Array.from({ length: 12 }, (_, index) => index);
const MINUTES = [0, 15, 30, 45];

export function StartTimeField({
  value,
  onChange,
}: Readonly<StartTimeFieldProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const rowStyle = useWeekRowStyle();
  const { hour, minute } = splitTimeOfDay(value);
  const periodStart = hour < 12 ? 0 : 12;

  return (
    <View className="gap-2">
      <Text variant="caption" weight="semibold">
        {t("rules.startTime")}
      </Text>
      <SegmentedControl
        options={[
          { value: 0, label: t("rules.morning") },
          { value: 12, label: t("rules.afternoon") },
        ]}
        value={periodStart}
        onChange={(start) =>
          onChange(joinTimeOfDay(start + (hour % 12), minute))
        }
      />
      <View
        role="radiogroup"
        aria-label={t("rules.hour")}
        className="-my-0.5 flex-row flex-wrap"
        style={rowStyle}
      >
        {HOURS.map((offset) => (
          <View key={offset} className="w-[16.66%] p-0.5">
            <ChoiceTile
              label={format.number(offset || 12)}
              selected={periodStart + offset === hour}
              onPress={() =>
                onChange(joinTimeOfDay(periodStart + offset, minute))
              }
            />
          </View>
        ))}
      </View>
      <SegmentedControl
        options={MINUTES.map((option) => ({
          value: option,
          label: format.digits(
            `${hour % 12 || 12}:${String(option).padStart(2, "0")}`,
          ),
        }))}
        value={minute}
        onChange={(option) => onChange(joinTimeOfDay(hour, option))}
      />
    </View>
  );
}
