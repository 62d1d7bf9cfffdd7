import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrowsePrompt } from "@/components/catalogue/browse-prompt";
import { List } from "@/components/ui/list";
import { QueryState } from "@/components/ui/query-state";
import { Skeleton } from "@/components/ui/skeleton";
import { useEnrolledCourses } from "@/hooks/use-course";
import { useRefreshAccount } from "@/hooks/use-refresh-account";

import { EnrolledCourseCard } from "./enrolled-course-card";
import { LearningSummary } from "./learning-summary";

function EnrolledCoursesSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="h-24 rounded-2xl" />
      <Skeleton className="h-32 rounded-2xl" />
      <Skeleton className="h-32 rounded-2xl" />
    </View>
  );
}

export function EnrolledCourseList(): ReactNode {
  const { t } = useTranslation("learning");
  const query = useEnrolledCourses();
  const refreshAccount = useRefreshAccount();

  return (
    <List
      data={query.data}
      gap={12}
      keyExtractor={({ id }) => id}
      onRefresh={refreshAccount}
      renderItem={({ item }) => <EnrolledCourseCard course={item} />}
      ListHeaderComponent={query.data?.length ? <LearningSummary /> : null}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<EnrolledCoursesSkeleton />}>
          {() => (
            <BrowsePrompt
              icon="library"
              title={t("empty.title")}
              message={t("empty.message")}
            />
          )}
        </QueryState>
      }
    />
  );
}
