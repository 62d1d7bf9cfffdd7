import { millisecondsInDay } from "date-fns/constants";

import { readData } from "@/lib/api/client";
import type { Course, CourseSummary } from "@/lib/catalogue/course";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import type { ProfileService } from "@/services/profile/profile-service";
import { coalesceCalls } from "@/services/sync/coalesce-calls";

import {
  getCatalogueQuery,
  getCourseListQuery,
  getCourseQuery,
  getEnrolledCoursesQuery,
} from "./queries";

// A new lecture, or opening the course, fetches it sooner.
const COURSE_STALE_TIME_MS = 7 * millisecondsInDay;

export interface CatalogueService extends AccountService {
  /** The cached course however old, or the server's when none is cached. */
  loadCourse(courseId: string): Promise<Course>;
  /** Enrols in a free course. */
  enrol(courseId: string): Promise<void>;
  /** Refetches what an enrolment changes, after a purchase or a first playback. Never rejects. */
  refreshAccess(courseId: string): Promise<void>;
  /** Fetches what must open offline: the catalogue, the user's major and the enrolled courses. */
  sync(): Promise<void>;
}

export function createCatalogueService(
  { api, queryClient }: AccountContext,
  profile: ProfileService,
): CatalogueService {
  const enrolledCoursesQuery = getEnrolledCoursesQuery(api);

  function prefetchCourse({
    id,
    lectureCount,
  }: CourseSummary): Promise<Course> {
    const query = getCourseQuery(api, id);
    const cached = queryClient.getQueryData(query.queryKey);
    const isCurrent =
      cached?.isEnrolled && cached.lectureCount === lectureCount;
    return queryClient.query({
      ...query,
      staleTime: isCurrent ? COURSE_STALE_TIME_MS : 0,
    });
  }

  async function prefetchEnrolledCourses(): Promise<void> {
    const courses = await queryClient.query(enrolledCoursesQuery);
    // One at a time, which leaves a weak connection to the open screen.
    for (const course of courses) await prefetchCourse(course);
  }

  async function prefetchCatalogue(): Promise<void> {
    const staleTime = millisecondsInDay;
    await queryClient.query({ ...getCatalogueQuery(api), staleTime });
    const { majorId } = profile.getUser();
    if (!majorId) return;
    await queryClient.infiniteQuery({
      ...getCourseListQuery(api, { majorId }),
      staleTime,
    });
  }

  async function refreshAccess(courseId: string): Promise<void> {
    await Promise.all(
      [enrolledCoursesQuery, getCourseQuery(api, courseId)].map(
        ({ queryKey }) =>
          queryClient.invalidateQueries({ queryKey, refetchType: "all" }),
      ),
    );
  }

  async function createEnrolment(courseId: string): Promise<void> {
    const enrolled = await readData(
      api.POST("/enrolments", { body: { courseId } }),
    );
    queryClient.setQueryData(enrolledCoursesQuery.queryKey, (courses = []) => [
      enrolled,
      ...courses.filter(({ id }) => id !== courseId),
    ]);
    queryClient.setQueryData(
      getCourseQuery(api, courseId).queryKey,
      (course) => course && { ...course, isEnrolled: true },
    );
  }

  return {
    refreshAccess,
    loadCourse: (courseId) =>
      queryClient.query({
        ...getCourseQuery(api, courseId),
        staleTime: "static",
      }),
    // A refusal may mean a new price, and a success outdates any request in transit.
    enrol: (courseId) =>
      createEnrolment(courseId).finally(() => void refreshAccess(courseId)),
    sync: coalesceCalls(async () => {
      await Promise.all([prefetchEnrolledCourses(), prefetchCatalogue()]);
    }),
  };
}
