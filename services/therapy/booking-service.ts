import { readData } from "@/lib/api/client";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Unsubscribe } from "@/lib/device/subscription";
import type { Booking } from "@/lib/therapy/types";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import type { NotificationService } from "@/services/notifications/notification-service";
import { PAYMENTS_KEY } from "@/services/payments/queries";

import {
  getBookingListQuery,
  getBookingQuery,
  getOverviewQuery,
  THERAPY_KEY,
} from "./queries";

export interface BookingService extends AccountService {
  /** Replaces the student's other hold. Holding the same slot again does not extend it. */
  holdSlot(slotId: string): Promise<Booking>;
  releaseSlot(slotId: string): Promise<void>;
  bookFreeSlot(slotId: string): Promise<Booking>;
  /** Refused when `booking.isRefundable`, which the user was shown, no longer holds. */
  cancel(booking: Booking): Promise<Booking>;
  confirm(id: string, meetingUrl?: string): Promise<Booking>;
  markNoShow(id: string): Promise<Booking>;
}

export function createBookingService(
  { api, queryClient }: AccountContext,
  notifications: NotificationService,
): BookingService {
  let unsubscribe: Unsubscribe | undefined;

  async function refreshQueries(): Promise<void> {
    await Promise.all(
      [THERAPY_KEY, PAYMENTS_KEY].map((key) =>
        queryClient.invalidateQueries({ queryKey: [key] }),
      ),
    );
  }

  function cacheBooking(booking: Booking): void {
    queryClient.setQueryData(
      getBookingQuery(api, booking.id).queryKey,
      booking,
    );
  }

  async function changeBooking(
    request: Promise<{ data?: Booking }>,
  ): Promise<Booking> {
    try {
      const booking = await readData(request);
      cacheBooking(booking);
      void refreshQueries();
      return booking;
    } catch (error) {
      const refresh = refreshQueries();
      // A refusal means that the screen is outdated; its message appears with the new data.
      if (isPermanentRefusal(error)) await refresh;
      throw error;
    }
  }

  return {
    holdSlot: (id) =>
      changeBooking(api.POST("/slots/{id}/hold", { params: { path: { id } } })),
    async releaseSlot(id) {
      await api.DELETE("/slots/{id}/hold", { params: { path: { id } } });
      void refreshQueries();
    },
    bookFreeSlot: (slotId) =>
      changeBooking(api.POST("/bookings", { body: { slotId } })),
    cancel: ({ id, isRefundable }) =>
      changeBooking(
        api.POST("/bookings/{id}/cancel", {
          params: { path: { id } },
          body: { expectsRefund: isRefundable },
        }),
      ),
    confirm: (id, meetingUrl) =>
      changeBooking(
        api.POST("/bookings/{id}/confirm", {
          params: { path: { id } },
          body: { meetingUrl },
        }),
      ),
    markNoShow: (id) =>
      changeBooking(
        api.POST("/bookings/{id}/no-show", { params: { path: { id } } }),
      ),
    start() {
      unsubscribe = notifications.subscribe(({ kind }) => {
        if (kind.startsWith("booking_")) void refreshQueries();
      });
    },
    // The emergency number and the upcoming sessions must open offline.
    async sync() {
      const { upcomingBookings } = await queryClient.query({
        ...getOverviewQuery(api),
        staleTime: 0,
      });
      if (upcomingBookings.length === 0) return;
      upcomingBookings.forEach(cacheBooking);
      await queryClient.infiniteQuery(
        getBookingListQuery(api, "/bookings", "upcoming"),
      );
    },
    stop: () => unsubscribe?.(),
  };
}
