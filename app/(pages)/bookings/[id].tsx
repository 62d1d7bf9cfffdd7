import { useLocalSearchParams } from "expo-router";

import { BookingScreen } from "@/components/bookings/booking-screen";

export default function BookingRoute() {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  return <BookingScreen bookingId={id} isNew={isNew === "true"} />;
}
