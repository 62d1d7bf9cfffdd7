import {
  keepPreviousData,
  noop,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import type { CourseSummary } from "@/lib/catalogue/course";
import { buildCatalogueTree, type CatalogueTree } from "@/lib/catalogue/tree";
import {
  type CourseFilter,
  getCatalogueQuery,
  getCourseListQuery,
} from "@/services/catalogue/queries";

import { useAccount } from "./use-account";

interface CourseList {
  query: UseInfiniteQueryResult<CourseSummary[]>;
  refresh(): Promise<unknown>;
}

/** Every university, college and major. */
export function useCatalogue(): UseQueryResult<Schemas["Catalogue"]> {
  return useQuery(getCatalogueQuery(useAccount().api));
}

export function useCatalogueTree(): UseQueryResult<CatalogueTree> {
  return useQuery({
    ...getCatalogueQuery(useAccount().api),
    select: buildCatalogueTree,
  });
}

/** The previous filter's courses remain until the new ones arrive. */
export function useCourseList(filter: CourseFilter): CourseList {
  const { api, queryClient } = useAccount();
  const options = getCourseListQuery(api, filter);
  const query = useInfiniteQuery({
    ...options,
    placeholderData: keepPreviousData,
  });

  return {
    query,
    // `refetch` would request every loaded page again, one after another.
    refresh: () =>
      queryClient
        .infiniteQuery({ ...options, pages: 1, staleTime: 0 })
        .catch(noop),
  };
}
