import {
  useQueries,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";

import { isPermanentRefusal } from "@/lib/api/errors";
import type { Course, CourseSummary, Lecture } from "@/lib/catalogue/course";
import { findNextLecture } from "@/lib/catalogue/next-lecture";
import {
  getCourseQuery,
  getEnrolledCoursesQuery,
} from "@/services/catalogue/queries";

import { useAccount } from "./use-account";

interface CoursesResult {
  data: Course[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export function useCourse(courseId: string): UseQueryResult<Course> {
  return useQuery(getCourseQuery(useAccount().api, courseId));
}

function combineCourses(results: UseQueryResult<Course>[]): CoursesResult {
  const existing = results.filter(({ error }) => !isPermanentRefusal(error));
  const courses = existing.flatMap(({ data }) => data ?? []);
  return {
    data: courses.length === 0 && existing.length > 0 ? undefined : courses,
    error: existing.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}

/** Has data as soon as one course has, and omits the courses that no longer exist. */
export function useCourses(courseIds: string[]): CoursesResult {
  const { api } = useAccount();
  return useQueries({
    queries: [...new Set(courseIds)].map((id) => getCourseQuery(api, id)),
    combine: combineCourses,
  });
}

/** The most recent enrolment comes first. */
export function useEnrolledCourses(): UseQueryResult<CourseSummary[]> {
  return useQuery(getEnrolledCoursesQuery(useAccount().api));
}

export function useNextLecture(course: Course): Lecture | undefined {
  return useStore(useAccount().progress.store, ({ byLectureId }) =>
    findNextLecture(course.lectures, byLectureId),
  );
}
