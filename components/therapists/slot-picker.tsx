import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChoiceTile } from "@/components/therapy/choice-tile";
import { joinClasses } from "@/components/ui/class-names";
import { HorizontalScroll } from "@/components/ui/horizontal-scroll";
import { Notice } from "@/components/ui/notice";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { SlotSelection } from "@/hooks/therapy/use-slot-selection";
import { useActiveHold } from "@/hooks/therapy/use-therapy-overview";
import { useFormat } from "@/hooks/use-format";
import { OFFERED_DAY_COUNT, type SlotDay } from "@/lib/therapy/slot-days";

interface DayTileProps {
  day: SlotDay;
  selected: boolean;
  onPress: () => void;
}

function DayTile({
  day,
  selected,
  onPress,
}: Readonly<DayTileProps>): ReactNode {
  const format = useFormat();
  const disabled = day.slots.length === 0;
  const tone = selected ? "on-color" : "foreground";

  return (
    <Pressable
      haptic
      role="radio"
      aria-label={format.weekdayDate(day.date)}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        "min-w-14 items-center rounded-2xl px-2 py-2.5",
        selected ? "bg-therapy-solid" : "bg-fill",
        disabled && "opacity-40",
      )}
    >
      <Text variant="micro" tone={tone}>
        {format.weekday(day.date.getDay(), "short")}
      </Text>
      <Text variant="section" tone={tone}>
        {format.number(day.date.getDate())}
      </Text>
    </Pressable>
  );
}

function PickerHeading({
  title,
  detail,
}: Readonly<{ title: string; detail: string }>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text variant="caption" weight="medium" tone="muted">
        {detail}
      </Text>
    </View>
  );
}

export function SlotPicker({
  days,
  day,
  slot,
  selectDay,
  selectSlot,
}: Readonly<SlotSelection>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const heldSlotId = useActiveHold()?.booking.slotId;

  if (!day) {
    return (
      <Notice
        tone="therapy"
        icon="calendar"
        title={t("therapists.noSlots")}
        message={t("slots.emptyMessage", { dayCount: OFFERED_DAY_COUNT })}
      />
    );
  }
  return (
    <View className="gap-2.5">
      <PickerHeading
        title={t("slots.chooseDay")}
        detail={format.month(day.date)}
      />
      <HorizontalScroll
        role="radiogroup"
        aria-label={t("slots.chooseDay")}
        className="mb-2 gap-2"
      >
        {days.map((option) => (
          <DayTile
            key={option.date.getTime()}
            day={option}
            selected={option === day}
            onPress={() => selectDay(option)}
          />
        ))}
      </HorizontalScroll>
      <PickerHeading
        title={t("slots.chooseTime")}
        detail={t("slots.localTime")}
      />
      <View
        role="radiogroup"
        aria-label={t("slots.chooseTime")}
        className="-m-1 flex-row flex-wrap"
      >
        {day.slots.map((option) => (
          <View key={option.id} className="w-1/3 p-1">
            <ChoiceTile
              label={format.time(option.startAt)}
              caption={option.id === heldSlotId ? t("slots.held") : undefined}
              selected={option === slot}
              onPress={() => selectSlot(option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
