import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrowsePrompt } from "@/components/catalogue/browse-prompt";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { useCourse } from "@/hooks/use-course";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { isPermanentRefusal } from "@/lib/api/errors";

import { CourseContent } from "./course-content";

function CourseSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton className="h-36 rounded-3xl" />
      <Skeleton className="h-6 w-2/3" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-10" />
      <SkeletonList thumbnailClassName="size-9 rounded-full" />
    </View>
  );
}

export function CourseScreen({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("catalogue");
  const refreshAccount = useRefreshAccount();
  const query = useCourse(courseId);

  // Checked before the data, because the cache may hold a course that was withdrawn since.
  if (isPermanentRefusal(query.error)) {
    return (
      <PageScreen>
        <BrowsePrompt
          icon="help"
          title={t("course.notFoundTitle")}
          message={t("course.notFoundMessage")}
        />
      </PageScreen>
    );
  }
  if (query.data) {
    return <CourseContent course={query.data} onRefresh={refreshAccount} />;
  }
  return (
    <PageScreen>
      <QueryState query={query} skeleton={<CourseSkeleton />}>
        {() => null}
      </QueryState>
    </PageScreen>
  );
}
