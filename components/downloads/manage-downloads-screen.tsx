import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { PageScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useCourseTitle } from "@/hooks/downloads/use-course-title";
import {
  useDownloadLectures,
  useReservedBytes,
} from "@/hooks/downloads/use-downloads";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";
import { type CourseGroup, groupByCourse } from "@/lib/downloads/course-groups";

import { DownloadSettingsGroup } from "./download-settings";
import { QueueControls } from "./queue-controls";
import { StorageMeter } from "./storage-meter";

/** The downloads that one confirmation deletes. */
interface Selection {
  lectures: Lecture[];
  /** Their count and size. */
  summary: string;
}

interface SelectionRowProps {
  lectures: Lecture[];
  onSelect: (selection: Selection) => void;
}

function useSelection(lectures: Lecture[]): Selection {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = format.details([
    t("lectureCount", { count: lectures.length }),
    format.size(useReservedBytes(lectures)),
  ]);
  return { lectures, summary };
}

function CourseRow({
  courseId,
  lectures,
  onSelect,
}: Readonly<CourseGroup & SelectionRowProps>): ReactNode {
  const { t } = useTranslation("downloads");
  const title = useCourseTitle(courseId);
  const selection = useSelection(lectures);

  return (
    <Row
      label={title}
      description={selection.summary}
      trailing={
        <IconButton
          icon="trash-outline"
          size={20}
          tone="danger"
          label={t("manage.deleteCourse", { title })}
          onPress={() => onSelect(selection)}
          className="-me-2"
        />
      }
    />
  );
}

function DeleteRow({
  icon,
  label,
  lectures,
  onSelect,
}: Readonly<
  SelectionRowProps & { icon: "checkmark-done" | "trash"; label: string }
>): ReactNode {
  const selection = useSelection(lectures);

  return (
    <Row
      destructive
      icon={icon}
      label={label}
      description={selection.summary}
      onPress={() => onSelect(selection)}
    />
  );
}

export function ManageDownloadsScreen(): ReactNode {
  const { t } = useTranslation(["downloads", "common"]);
  const { downloads, progress } = useAccount();
  const lectures = useDownloadLectures();
  const progressById = useStore(progress.store, (state) => state.byLectureId);
  const completed = lectures.filter(({ id }) => progressById[id]?.completed);
  const [selection, setSelection] = useState<Selection>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(nextSelection: Selection): void {
    setSelection(nextSelection);
    setIsConfirming(true);
  }

  function deleteSelection(): void {
    downloads.remove(selection?.lectures.map(({ id }) => id) ?? []);
    showToast(t("manage.deleted"));
  }

  return (
    <PageScreen grouped title={t("manage.title")}>
      <View className="overflow-hidden rounded-xl bg-surface">
        <StorageMeter />
        <QueueControls />
      </View>
      <DownloadSettingsGroup
        title={t("manage.settings")}
        footer={t("settings.hint")}
      />
      {lectures.length > 0 && (
        <>
          <RowGroup title={t("manage.courses")}>
            {groupByCourse(lectures).map((group) => (
              <CourseRow
                key={group.courseId}
                {...group}
                onSelect={confirmDeletion}
              />
            ))}
          </RowGroup>
          <RowGroup title={t("manage.freeUp")}>
            {completed.length > 0 && (
              <DeleteRow
                icon="checkmark-done"
                label={t("manage.deleteCompleted")}
                lectures={completed}
                onSelect={confirmDeletion}
              />
            )}
            <DeleteRow
              icon="trash"
              label={t("manage.deleteAll")}
              lectures={lectures}
              onSelect={confirmDeletion}
            />
          </RowGroup>
        </>
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("manage.confirmTitle")}
        message={t("manage.confirmMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={deleteSelection}
      >
        <Text weight="semibold">{selection?.summary}</Text>
      </ConfirmSheet>
    </PageScreen>
  );
}
