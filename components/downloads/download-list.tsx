import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { useCourseTitle } from "@/hooks/downloads/use-course-title";
import { useDownloadLectures } from "@/hooks/downloads/use-downloads";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { groupByCourse } from "@/lib/downloads/course-groups";
import { MANAGE_DOWNLOADS_ROUTE } from "@/lib/downloads/routes";

import { DownloadCard } from "./download-card";
import { useDownloadSheet } from "./download-sheet";
import { QueueControls } from "./queue-controls";
import { StorageMeter } from "./storage-meter";

interface ListItem {
  type: "course" | "lecture";
  id: string;
}

function CourseHeading({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      tone="muted"
      className="pb-2 pt-3"
    >
      {useCourseTitle(courseId)}
    </Text>
  );
}

function StorageCard(): ReactNode {
  const { t } = useTranslation("downloads");
  const router = useRouter();

  return (
    <Card padded={false} className="mb-2">
      <StorageMeter
        action={
          <Button
            variant="plain"
            size="small"
            label={t("actions.manage")}
            accessibilityLabel={t("manage.title")}
            onPress={() => router.push(MANAGE_DOWNLOADS_ROUTE)}
            className="-me-4"
          />
        }
      />
      <QueueControls />
    </Card>
  );
}

/** The Downloads tab of My Learning. */
export function DownloadList(): ReactNode {
  const { t } = useTranslation("downloads");
  const router = useRouter();
  const refreshAccount = useRefreshAccount();
  const { downloadSheet, openDownloadSheet } = useDownloadSheet();
  const items = groupByCourse(useDownloadLectures()).flatMap(
    ({ courseId, lectures }): ListItem[] => [
      { type: "course", id: courseId },
      ...lectures.map(({ id }): ListItem => ({ type: "lecture", id })),
    ],
  );

  return (
    <>
      <List
        data={items}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        getItemType={({ type }) => type}
        onRefresh={refreshAccount}
        renderItem={({ item: { type, id } }) =>
          type === "course" ? (
            <CourseHeading courseId={id} />
          ) : (
            <DownloadCard lectureId={id} onOpenOptions={openDownloadSheet} />
          )
        }
        ListHeaderComponent={items.length > 0 ? <StorageCard /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="arrow-down-circle"
            sideIcons={["wifi", "airplane"]}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{
              label: t("empty.action"),
              onPress: () => router.setParams({ tab: "courses" }),
            }}
          />
        }
      />
      {downloadSheet}
    </>
  );
}
