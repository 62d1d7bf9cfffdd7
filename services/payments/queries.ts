import { infiniteQueryOptions } from "@tanstack/react-query";

import { type ApiClient, readData } from "@/lib/api/client";

export const PAYMENTS_KEY = "payments";

export function getPaymentHistoryQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: [PAYMENTS_KEY],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/payments", { params: { query: { cursor } } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // An administrator's refund changes a payment without a notification.
    staleTime: 0,
  });
}
