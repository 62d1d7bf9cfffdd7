import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pill } from "@/components/ui/pill";
import { isAwaitingAcceptance } from "@/lib/therapy/booking";
import type { Booking } from "@/lib/therapy/types";

const STATUS_TONES = {
  pending_payment: "warning",
  unaccepted: "warning",
  confirmed: "success",
  cancelled: "danger",
  completed: "neutral",
  no_show: "warning",
} as const;

export function BookingStatus({
  booking,
}: Readonly<{ booking: Booking }>): ReactNode {
  const { t } = useTranslation("therapy");
  const status = isAwaitingAcceptance(booking) ? "unaccepted" : booking.status;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
      {booking.refundStatus !== "none" && (
        <Pill
          icon="arrow-undo"
          label={t(`refundStatus.${booking.refundStatus}`)}
        />
      )}
    </View>
  );
}
