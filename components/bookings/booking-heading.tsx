import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useBookingParty } from "@/hooks/therapy/use-booking-party";
import { useFormat } from "@/hooks/use-format";
import type { Booking } from "@/lib/therapy/types";

interface BookingHeadingProps {
  booking: Booking;
  /** The start time by default. */
  subtitle?: string;
  trailing?: ReactNode;
}

export function BookingHeading({
  booking,
  subtitle,
  trailing,
}: Readonly<BookingHeadingProps>): ReactNode {
  const format = useFormat();
  const { name, avatarId } = useBookingParty(booking);

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} id={avatarId} size={44} />
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted">
          {subtitle ?? format.dateTime(booking.startAt)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
