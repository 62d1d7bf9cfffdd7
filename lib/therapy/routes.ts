import type { Href } from "expo-router";

/** A booking has no therapist once that account is erased; the route is then the list. */
export function getTherapistRoute(therapist: { userId: string } | null): Href {
  return therapist
    ? { pathname: "/therapists/[id]", params: { id: therapist.userId } }
    : "/therapists";
}

export function getCheckoutRoute(bookingId: string): Href {
  return { pathname: "/bookings/checkout", params: { id: bookingId } };
}

/** `isNew` shows the booking as the confirmation that ends a checkout. */
export function getBookingRoute(id: string, isNew = false): Href {
  const params = isNew ? { id, isNew: "true" } : { id };
  return { pathname: "/bookings/[id]", params };
}
