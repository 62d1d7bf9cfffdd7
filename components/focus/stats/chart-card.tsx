import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { LocalDate } from "@/lib/calendar/local-date";
import type { ChartPeriod, FocusTotal } from "@/lib/focus/statistics";

import { ChartBar } from "./chart-bar";

export interface ChartSelection {
  period: ChartPeriod;
  /** The first date of the selected bar; null selects the whole period. */
  barDate: LocalDate | null;
}

interface ChartCardProps {
  bars: FocusTotal[];
  totalSec: number;
  selection: ChartSelection;
  onChange: (selection: ChartSelection) => void;
}

export function ChartCard({
  bars,
  totalSec,
  selection: { period, barDate },
  onChange,
}: Readonly<ChartCardProps>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const isDaily = period === "daily";
  const maxSec = Math.max(...bars.map(({ durationSec }) => durationSec));
  const selectedBar = bars.find(({ firstDate }) => firstDate === barDate);
  const highlightedBar = selectedBar ?? bars.at(-1);

  function describeDates({ firstDate, lastDate }: FocusTotal): string {
    if (isDaily) return format.weekdayDate(parseISO(firstDate));
    return t("stats.dateRange", {
      first: format.shortDate(parseISO(firstDate)),
      last: format.shortDate(parseISO(lastDate)),
    });
  }

  function getAxisLabel({ firstDate }: FocusTotal, index: number): string {
    const date = parseISO(firstDate);
    if (isDaily) return format.weekday(date.getDay(), "short");
    // A date is wider than its bar.
    return index % 2 === 0 ? format.shortDate(date) : "";
  }

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible aria-live="polite">
          <Text variant="caption" tone="muted">
            {selectedBar
              ? describeDates(selectedBar)
              : t(isDaily ? "stats.lastDays" : "stats.lastWeeks", {
                  total: bars.length,
                })}
          </Text>
          <Text variant="heading">{format.duration(totalSec)}</Text>
        </View>
        <SegmentedControl<ChartPeriod>
          options={[
            { value: "daily", label: t("stats.daily") },
            { value: "weekly", label: t("stats.weekly") },
          ]}
          value={period}
          onChange={(value) => onChange({ period: value, barDate: null })}
        />
      </View>
      <View className="-mx-1 flex-row">
        {bars.map((bar, index) => (
          <ChartBar
            key={bar.firstDate}
            fraction={bar.durationSec / (maxSec || 1)}
            axisLabel={getAxisLabel(bar, index)}
            description={format.list([
              describeDates(bar),
              format.duration(bar.durationSec),
              t("sessionCount", { count: bar.sessions.length }),
            ])}
            isHighlighted={bar === highlightedBar}
            isSelected={bar === selectedBar}
            onPress={() =>
              onChange({
                period,
                barDate: bar === selectedBar ? null : bar.firstDate,
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}
