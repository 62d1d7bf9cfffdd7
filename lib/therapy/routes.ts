export function getTherapistRoute(id: string) {
  return { pathname: "/therapists/[id]", params: { id } } as const;
}

export function getCheckoutRoute(bookingId: string) {
  return { pathname: "/bookings/checkout", params: { id: bookingId } } as const;
}

/** `isNew` shows the booking as the confirmation that ends a checkout. */
export function getBookingRoute(id: string, isNew = false) {
  const params = isNew ? { id, isNew: "true" } : { id };
  return { pathname: "/bookings/[id]", params } as const;
}
