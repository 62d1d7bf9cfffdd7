import { BookingListScreen } from "@/components/bookings/booking-list-screen";

export default function BookingsRoute() {
  return <BookingListScreen />;
}
