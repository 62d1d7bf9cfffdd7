import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Divider } from "@/components/ui/divider";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { GRADIENTS } from "@/constants/theme";
import { useCourseList } from "@/hooks/use-catalogue";
import { useEnrolledCourses } from "@/hooks/use-course";
import type { CourseFilter } from "@/services/catalogue/queries";

import { CourseCard } from "./course-card";

interface NoCoursesProps {
  filter: CourseFilter;
  onClearFilters: () => void;
  onClearSearch: () => void;
}

interface CourseListProps extends NoCoursesProps {
  header?: ReactNode;
}

function NoCourses({
  filter: { query, free, language },
  onClearFilters,
  onClearSearch,
}: Readonly<NoCoursesProps>): ReactNode {
  const { t } = useTranslation(["catalogue", "common"]);

  if (free || language) {
    return (
      <EmptyState
        icon="funnel"
        gradient={GRADIENTS.purple}
        title={t("filters.emptyTitle")}
        message={t("filters.emptyMessage")}
        action={{ label: t("filters.clear"), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={query ? "search" : "book"}
      gradient={GRADIENTS.purple}
      title={query ? t("search.emptyTitle", { query }) : t("empty.title")}
      message={t(query ? "search.emptyMessage" : "empty.courses")}
      action={
        query
          ? { label: t("common:actions.clearSearch"), onPress: onClearSearch }
          : undefined
      }
    />
  );
}

export function CourseList({
  filter,
  header,
  ...handlers
}: Readonly<CourseListProps>): ReactNode {
  const { query, refresh } = useCourseList(filter);
  const enrolledIds = new Set(useEnrolledCourses().data?.map(({ id }) => id));
  const skeleton = (
    <SkeletonList rowCount={4} thumbnailClassName="size-23 rounded-2xl" />
  );

  return (
    <PaginatedList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      query={query}
      onRefresh={refresh}
      contentContainerStyle={{ paddingTop: 0 }}
      renderItem={(course) => (
        <CourseCard course={course} isEnrolled={enrolledIds.has(course.id)} />
      )}
      ItemSeparatorComponent={Divider}
      header={header}
      skeleton={skeleton}
      empty={
        query.isPlaceholderData ? (
          skeleton
        ) : (
          <NoCourses filter={filter} {...handlers} />
        )
      }
    />
  );
}
