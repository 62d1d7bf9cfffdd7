import { queryOptions } from "@tanstack/react-query";

import type { Language } from "@/constants/preferences";
import { type ApiClient, readData } from "@/lib/api/client";
import { getPagedQuery } from "@/services/paged-query";

export interface CourseFilter {
  majorId?: string;
  query?: string;
  language?: Language;
  free?: boolean;
}

export function getCatalogueQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ["catalogue"],
    queryFn: () => readData(api.GET("/catalogue")),
  });
}

export function getCourseListQuery(api: ApiClient, filter: CourseFilter) {
  const isNarrowed = Boolean(filter.query || filter.language || filter.free);
  return {
    ...getPagedQuery(["courses", filter], (cursor) =>
      readData(
        api.GET("/courses", { params: { query: { ...filter, cursor } } }),
      ),
    ),
    // Only a major's whole list is kept: the set of searches has no bound.
    ...(isNarrowed && { gcTime: 0, meta: { persist: false } }),
  };
}

export function getCourseQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ["course", id],
    queryFn: () =>
      readData(api.GET("/courses/{id}", { params: { path: { id } } })),
  });
}

export function getEnrolledCoursesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ["enrolments"],
    queryFn: async () => (await readData(api.GET("/enrolments"))).items,
  });
}
