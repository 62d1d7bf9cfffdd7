import { useLocalSearchParams } from "expo-router";

import { CheckoutScreen } from "@/components/bookings/checkout-screen";

export default function BookingCheckoutRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CheckoutScreen bookingId={id} />;
}
