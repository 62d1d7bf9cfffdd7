import type { ReactNode } from "react";
import { View } from "react-native";

import { useSheetSubject } from "@/hooks/use-sheet-subject";
import type { Booking } from "@/lib/therapy/types";

import type { BookingAction } from "./booking-action";
import { BookingCard } from "./booking-card";
import { BookingSheets } from "./booking-sheets";

/** A few bookings with their actions, for a screen that already scrolls. */
export function BookingStack({
  bookings,
}: Readonly<{ bookings: readonly Booking[] }>): ReactNode {
  const sheet = useSheetSubject<BookingAction>();

  return (
    <View className="gap-3">
      {bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} onAction={sheet.open} />
      ))}
      <BookingSheets sheet={sheet} />
    </View>
  );
}
