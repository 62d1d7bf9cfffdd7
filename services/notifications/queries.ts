import { queryOptions } from "@tanstack/react-query";

import type { Language } from "@/constants/preferences";
import { type ApiClient, readData } from "@/lib/api/client";
import { getPagedQuery } from "@/services/paged-query";

export const NOTIFICATIONS_KEY = "notifications";

/** The server writes the text in the account's `locale`. */
export function getNotificationListQuery(api: ApiClient, locale: Language) {
  return getPagedQuery([NOTIFICATIONS_KEY, "list", locale], (cursor) =>
    readData(api.GET("/notifications", { params: { query: { cursor } } })),
  );
}

export function getUnreadCountQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [NOTIFICATIONS_KEY, "unread"],
    queryFn: async () =>
      (await readData(api.GET("/notifications/unread"))).count,
  });
}

export function getMutedKindsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ["mutedNotificationKinds"],
    queryFn: async () =>
      (await readData(api.GET("/notifications/preferences"))).mutedKinds,
  });
}
