import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFeeLabel } from "@/hooks/therapy/use-fee-label";
import { useFormat } from "@/hooks/use-format";
import { getEndMs } from "@/lib/therapy/booking";
import type { Booking } from "@/lib/therapy/types";

import { BookingHeading } from "./booking-heading";

interface SummaryLineProps {
  icon: IconName;
  value: string;
  detail?: string;
}

function SummaryLine({
  icon,
  value,
  detail,
}: Readonly<SummaryLineProps>): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={20} tone="therapy" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium">{value}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function SessionSummary({
  booking,
}: Readonly<{ booking: Booking }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const feeLabel = useFeeLabel(booking);

  return (
    <Card className="gap-3">
      <BookingHeading booking={booking} subtitle={t("booking.onlineSession")} />
      <Divider />
      <SummaryLine
        icon="calendar-outline"
        value={format.weekdayDate(booking.startAt)}
      />
      <SummaryLine
        icon="time-outline"
        value={t("timeRange", {
          start: format.time(booking.startAt),
          end: format.time(getEndMs(booking)),
        })}
        detail={t("slots.localTime")}
      />
      <SummaryLine icon="wallet-outline" value={feeLabel} />
    </Card>
  );
}
