import { type ApiClient, readData } from "@/lib/api/client";
import { getPagedQuery } from "@/services/paged-query";

export const PAYMENTS_KEY = "payments";

export function getPaymentHistoryQuery(api: ApiClient) {
  return {
    ...getPagedQuery([PAYMENTS_KEY], (cursor) =>
      readData(api.GET("/payments", { params: { query: { cursor } } })),
    ),
    // An administrator's refund changes a payment without a notification.
    staleTime: 0,
  };
}
