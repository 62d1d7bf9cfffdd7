import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { RowText } from "@/components/ui/row-text";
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
      <RowText
        variant="label"
        label={name}
        description={subtitle ?? format.dateTime(booking.startAt)}
      />
      {trailing}
    </View>
  );
}
