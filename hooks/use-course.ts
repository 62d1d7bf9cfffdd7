import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Course, CourseSummary } from "@/lib/catalogue/course";
import {
  getCourseQuery,
  getEnrolledCoursesQuery,
} from "@/services/catalogue/queries";

import { useAccount } from "./use-account";

export function useCourse(courseId: string): UseQueryResult<Course> {
  return useQuery(getCourseQuery(useAccount().api, courseId));
}

/** The most recent enrolment comes first. */
export function useEnrolledCourses(): UseQueryResult<CourseSummary[]> {
  return useQuery(getEnrolledCoursesQuery(useAccount().api));
}
