import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import { type ApiClient, readData } from "@/lib/api/client";
import type { InboxFilter, QuestionFilter } from "@/lib/questions/question";

export const QUESTIONS_KEY = "questions";

export function getQuestionListQuery(api: ApiClient, filter: QuestionFilter) {
  return infiniteQueryOptions({
    queryKey: [QUESTIONS_KEY, "list", filter],
    queryFn: ({ pageParam: cursor }) =>
      readData(
        api.GET("/questions", { params: { query: { ...filter, cursor } } }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getThreadQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: [QUESTIONS_KEY, "thread", id],
    queryFn: () =>
      readData(api.GET("/questions/{id}", { params: { path: { id } } })),
    // Other users change a thread, and its image URL expires.
    staleTime: 0,
  });
}

export function getInboxQuery(api: ApiClient, filter: InboxFilter) {
  return infiniteQueryOptions({
    queryKey: [QUESTIONS_KEY, "inbox", filter],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/inbox", { params: { query: { ...filter, cursor } } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getInboxSummaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [QUESTIONS_KEY, "inboxSummary"],
    queryFn: () => readData(api.GET("/inbox/summary")),
  });
}
