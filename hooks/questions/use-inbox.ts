import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useBadgeLabel } from "@/hooks/notifications/use-badge-label";
import { useAccount } from "@/hooks/use-account";
import { useMe } from "@/hooks/use-me";
import type { Schemas } from "@/lib/api/types";
import type { InboxFilter, Question } from "@/lib/questions/question";
import {
  getInboxQuery,
  getInboxSummaryQuery,
} from "@/services/questions/queries";

export function useInbox(
  filter: InboxFilter,
): UseInfiniteQueryResult<Question[]> {
  return useInfiniteQuery(getInboxQuery(useAccount().api, filter));
}

export function useInboxSummary(): UseQueryResult<Schemas["InboxSummary"]> {
  return useQuery({
    ...getInboxSummaryQuery(useAccount().api),
    enabled: useMe().role === "staff",
  });
}

export function useInboxBadge(): string | undefined {
  return useBadgeLabel(useInboxSummary().data?.openCount);
}
