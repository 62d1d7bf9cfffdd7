import { queryOptions } from "@tanstack/react-query";

import { type ApiClient, readData } from "@/lib/api/client";
import type { BookingPeriod, TherapistFilter } from "@/lib/therapy/types";
import { getPagedQuery } from "@/services/paged-query";

/** The first element of every key here, because one booking changes most of these queries. */
export const THERAPY_KEY = "therapy";

export type BookingListPath = "/bookings" | "/schedule/bookings";

export function getOverviewQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [THERAPY_KEY, "overview"],
    queryFn: () => readData(api.GET("/therapy")),
  });
}

export function getTherapistListQuery(api: ApiClient, filter: TherapistFilter) {
  return {
    ...getPagedQuery([THERAPY_KEY, "therapists", filter], async (cursor) => {
      const page = await readData(
        api.GET("/therapists", { params: { query: { ...filter, cursor } } }),
      );
      const items = page.items.map((item) => ({ ...item, id: item.userId }));
      return { ...page, items };
    }),
    // The specialty that a student looked for is not written to the disk.
    meta: { persist: !filter.specialty },
  };
}

export function getTherapistQuery(api: ApiClient, userId: string) {
  return queryOptions({
    queryKey: [THERAPY_KEY, "therapist", userId],
    queryFn: () =>
      readData(
        api.GET("/therapists/{userId}", { params: { path: { userId } } }),
      ),
  });
}

export function getSlotsQuery(api: ApiClient, userId: string) {
  const params = { path: { userId } };
  return queryOptions({
    queryKey: [THERAPY_KEY, "slots", userId],
    queryFn: async () =>
      (await readData(api.GET("/therapists/{userId}/slots", { params }))).items,
    // Other students take and release slots without a notification.
    staleTime: 0,
  });
}

export function getBookingListQuery(
  api: ApiClient,
  path: BookingListPath,
  period: BookingPeriod,
) {
  return {
    ...getPagedQuery([THERAPY_KEY, path, period], (cursor) =>
      readData(api.GET(path, { params: { query: { period, cursor } } })),
    ),
    // The permitted actions depend on the time.
    staleTime: 0,
  };
}

export function getBookingQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: [THERAPY_KEY, "booking", id],
    queryFn: () =>
      readData(api.GET("/bookings/{id}", { params: { path: { id } } })),
    staleTime: 0,
  });
}

export function getScheduleQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [THERAPY_KEY, "schedule"],
    queryFn: () => readData(api.GET("/schedule")),
  });
}
