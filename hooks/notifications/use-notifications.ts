import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/use-account";
import { useMe } from "@/hooks/use-me";
import type { ServerNotification } from "@/lib/notifications/notification";
import type { Thread } from "@/lib/questions/question";
import { reportUnexpectedError } from "@/services/background-errors";
import {
  getNotificationListQuery,
  getUnreadCountQuery,
} from "@/services/notifications/queries";

export function useNotifications(): UseInfiniteQueryResult<
  ServerNotification[]
> {
  return useInfiniteQuery(
    getNotificationListQuery(useAccount().api, useMe().locale),
  );
}

export function useUnreadCount(): number {
  return useQuery(getUnreadCountQuery(useAccount().api)).data ?? 0;
}

/** Marks a thread's notifications read while the user can see its replies. */
export function useMarkThreadRead(thread: Thread | undefined): void {
  const { adapters, notifications } = useAccount();
  const { appState, errorReporter } = adapters;
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isVisible = useIsFocused() && isActive;
  const questionId = thread?.id;

  useEffect(() => {
    if (!isVisible || !questionId) return;
    notifications
      .markRead({ questionId })
      .catch((error) => reportUnexpectedError(errorReporter, error));
  }, [errorReporter, isVisible, notifications, questionId, thread?.replyCount]);
}
