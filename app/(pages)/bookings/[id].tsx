import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookingScreen } from "@/components/bookings/booking-screen";

export default function BookingRoute(): ReactNode {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  return <BookingScreen bookingId={id} isNew={isNew === "true"} />;
}
