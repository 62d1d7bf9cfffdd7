import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useScheduleActions } from "@/hooks/therapy/use-schedule";
import { useTimeZoneLabel } from "@/hooks/therapy/use-time-zone-label";
import { useFormat } from "@/hooks/use-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useSheetSubject } from "@/hooks/use-sheet-subject";
import { convertTimeOfDayToDate } from "@/lib/calendar/time-of-day";
import { getDeviceTimeZone } from "@/lib/calendar/time-zone";
import { toDateWeekday, toIsoWeekday } from "@/lib/calendar/weekday";
import type { Rule, Schedule } from "@/lib/therapy/types";

import { AddRuleSheet } from "./add-rule-sheet";

interface WeekdayRowProps {
  weekday: number;
  rules: Rule[];
  /** A rule in any other zone shows that zone's name. */
  timeZone: string;
  onRemove: (rule: Rule) => void;
}

function WeekdayRow({
  weekday,
  rules,
  timeZone,
  onRemove,
}: Readonly<WeekdayRowProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const isOffline = useIsOffline();
  const day = format.weekday(weekday);

  return (
    <View className="px-3.5 pb-2 pt-3">
      <Text weight="semibold" tone={rules.length > 0 ? "foreground" : "muted"}>
        {day}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {rules.length === 0 && (
          <Text variant="caption" tone="muted">
            {t("rules.none")}
          </Text>
        )}
        {rules.map((rule) => {
          const time = format.time(convertTimeOfDayToDate(rule.localTime));
          return (
            <Pressable
              key={rule.id}
              aria-label={t("rules.removeLabel", { day, time })}
              disabled={isOffline}
              onPress={() => onRemove(rule)}
              className="min-h-11 justify-center"
            >
              <View className="flex-row items-center gap-0.5 rounded-full bg-therapy-soft py-1.5 pe-2 ps-2.5">
                <Text variant="caption" weight="semibold" tone="therapy">
                  {format.details([
                    time,
                    rule.timeZone !== timeZone && rule.timeZone,
                  ])}
                </Text>
                {!isOffline && <Icon name="close" size={14} tone="therapy" />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function WeeklySlots({
  schedule: { rules, durationMin },
}: Readonly<{ schedule: Schedule }>): ReactNode {
  const { t } = useTranslation(["therapy", "common"]);
  const format = useFormat();
  const isOffline = useIsOffline();
  const { removeRule } = useScheduleActions();
  const [isAdding, setIsAdding] = useState(false);
  const removal = useSheetSubject<Rule>();
  const removedRule = removal.subject;
  // A therapist who travels keeps adding slots in the zone of the existing ones.
  const timeZone = rules.at(0)?.timeZone ?? getDeviceTimeZone();
  const timeZoneLabel = useTimeZoneLabel(timeZone);

  return (
    <View className="gap-2">
      <View>
        <SectionHeader title={t("rules.title")} />
        <Text variant="caption" tone="muted">
          {t(rules.length > 0 ? "rules.timeZone" : "rules.empty", {
            timeZoneLabel,
          })}
        </Text>
      </View>
      <Button
        tone="therapy"
        variant={rules.length > 0 ? "tinted" : "filled"}
        size="small"
        icon="add"
        label={t("rules.add")}
        disabled={isOffline}
        onPress={() => setIsAdding(true)}
      />
      <Card padded={false}>
        {format.weekdays.map((weekday, index) => (
          <Fragment key={weekday}>
            {index > 0 && <Divider className="mx-4" />}
            <WeekdayRow
              weekday={weekday}
              rules={rules.filter(
                (rule) => rule.weekday === toIsoWeekday(weekday),
              )}
              timeZone={timeZone}
              onRemove={removal.open}
            />
          </Fragment>
        ))}
      </Card>
      <AddRuleSheet
        timeZone={timeZone}
        durationMin={durationMin}
        visible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      {removedRule && (
        <ConfirmSheet
          destructive
          visible={removal.visible}
          onClose={removal.onClose}
          title={t("rules.removeTitle")}
          message={t("rules.removeMessage", {
            day: format.weekday(toDateWeekday(removedRule.weekday)),
            time: format.time(convertTimeOfDayToDate(removedRule.localTime)),
          })}
          confirmLabel={t("common:actions.remove")}
          onConfirm={() => removeRule(removedRule.id)}
        />
      )}
    </View>
  );
}
