import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider } from "@/components/ui/divider";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { SkeletonList } from "@/components/ui/skeleton";
import { GRADIENTS } from "@/constants/theme";
import { useCourseList } from "@/hooks/use-catalogue";
import { useEnrolledCourses } from "@/hooks/use-course";
import { useErrorMessage } from "@/hooks/use-error-message";
import type { CourseFilter } from "@/services/catalogue/queries";

import { CourseCard } from "./course-card";

interface NoCoursesProps {
  filter: CourseFilter;
  onClearFilters: () => void;
}

interface CourseListProps extends NoCoursesProps {
  header?: ReactNode;
}

const COVER_CLASS_NAME = "size-23 rounded-2xl";

function NoCourses({
  filter: { query, free, language },
  onClearFilters,
}: Readonly<NoCoursesProps>): ReactNode {
  const { t } = useTranslation("catalogue");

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
    />
  );
}

export function CourseList({
  filter,
  header,
  onClearFilters,
}: Readonly<CourseListProps>): ReactNode {
  const { t } = useTranslation("common");
  const getErrorMessage = useErrorMessage();
  const { query, refresh } = useCourseList(filter);
  const enrolledIds = new Set(useEnrolledCourses().data?.map(({ id }) => id));
  const skeleton = (
    <SkeletonList rowCount={4} thumbnailClassName={COVER_CLASS_NAME} />
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <List
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      data={query.data}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: 0 }}
      onRefresh={refresh}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      renderItem={({ item }) => (
        <CourseCard course={item} isEnrolled={enrolledIds.has(item.id)} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() =>
            query.isPlaceholderData ? (
              skeleton
            ) : (
              <NoCourses filter={filter} onClearFilters={onClearFilters} />
            )
          }
        </QueryState>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <SkeletonList rowCount={1} thumbnailClassName={COVER_CLASS_NAME} />
        ) : query.isFetchNextPageError ? (
          <Notice
            tone="warning"
            message={getErrorMessage(query.error)}
            action={{
              label: t("actions.retry"),
              onPress: () => query.fetchNextPage(),
            }}
          />
        ) : null
      }
    />
  );
}
