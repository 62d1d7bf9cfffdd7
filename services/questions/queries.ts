import { queryOptions } from "@tanstack/react-query";

import { type ApiClient, readData } from "@/lib/api/client";
import type { InboxFilter, QuestionFilter } from "@/lib/questions/question";
import { getPagedQuery } from "@/services/paged-query";

export const QUESTIONS_KEY = "questions";

export function getQuestionListQuery(api: ApiClient, filter: QuestionFilter) {
  return getPagedQuery([QUESTIONS_KEY, "list", filter], (cursor) =>
    readData(
      api.GET("/questions", { params: { query: { ...filter, cursor } } }),
    ),
  );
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
  return getPagedQuery([QUESTIONS_KEY, "inbox", filter], (cursor) =>
    readData(api.GET("/inbox", { params: { query: { ...filter, cursor } } })),
  );
}

export function getInboxSummaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [QUESTIONS_KEY, "inboxSummary"],
    queryFn: () => readData(api.GET("/inbox/summary")),
  });
}
