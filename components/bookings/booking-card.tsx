import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconLine } from "@/components/therapy/icon-line";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFeeLabel } from "@/hooks/therapy/use-fee-label";
import { getJoinUrl } from "@/lib/therapy/booking";
import { getBookingRoute } from "@/lib/therapy/routes";
import type { Booking } from "@/lib/therapy/types";

import type { BookingAction } from "./booking-action";
import { BookingActions } from "./booking-actions";
import { BookingHeading } from "./booking-heading";
import { BookingStatus } from "./booking-status";

interface BookingCardProps {
  booking: Booking;
  onAction: (action: BookingAction) => void;
}

export function BookingCard({
  booking,
  onAction,
}: Readonly<BookingCardProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const router = useRouter();
  const feeLabel = useFeeLabel(booking);

  return (
    <Card className="gap-3">
      <Pressable
        className="gap-3"
        onPress={() => router.push(getBookingRoute(booking.id))}
      >
        <BookingHeading
          booking={booking}
          trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <BookingStatus booking={booking} />
          <Text variant="caption" weight="semibold">
            {feeLabel}
          </Text>
        </View>
      </Pressable>
      {booking.status === "confirmed" && !getJoinUrl(booking) && (
        <IconLine icon="link-outline" text={t("booking.linkPending")} />
      )}
      <BookingActions booking={booking} placement="card" onAction={onAction} />
    </Card>
  );
}
