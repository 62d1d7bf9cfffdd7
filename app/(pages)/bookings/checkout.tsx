import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CheckoutScreen } from "@/components/bookings/checkout-screen";

export default function BookingCheckoutRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CheckoutScreen bookingId={id} />;
}
