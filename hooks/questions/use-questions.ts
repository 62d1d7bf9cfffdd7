import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useAccount } from "@/hooks/use-account";
import type {
  Question,
  QuestionFilter,
  Thread,
} from "@/lib/questions/question";
import {
  getQuestionListQuery,
  getThreadQuery,
} from "@/services/questions/queries";

const THREAD_POLL_INTERVAL_MS = 15_000;

export function useQuestions(
  filter: QuestionFilter,
): UseInfiniteQueryResult<Question[]> {
  return useInfiniteQuery(getQuestionListQuery(useAccount().api, filter));
}

export function useQuestionCount(
  filter: QuestionFilter,
  enabled = true,
): number | undefined {
  return useInfiniteQuery({
    ...getQuestionListQuery(useAccount().api, filter),
    select: ({ pages }) => pages[0].totalCount,
    enabled,
  }).data;
}

export function useThread(id: string): UseQueryResult<Thread> {
  const { api, userId } = useAccount();
  const isFocused = useIsFocused();

  return useQuery({
    ...getThreadQuery(api, id),
    // A notification tells the author of every reply; other readers may receive none.
    refetchInterval: ({ state: { data } }) =>
      isFocused && data && data.authorId !== userId && THREAD_POLL_INTERVAL_MS,
  });
}
