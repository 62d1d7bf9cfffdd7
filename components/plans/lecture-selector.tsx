import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { List } from "@/components/ui/list";
import { Pressable } from "@/components/ui/pressable";
import { QueryState } from "@/components/ui/query-state";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCourse } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import { useLectureProgress } from "@/hooks/use-progress";
import type { Lecture } from "@/lib/catalogue/course";
import type { PlanItem } from "@/lib/plans/plan";

interface LectureSelectorProps {
  courseId: string;
  /** Their lectures show as already added. */
  existingItems?: PlanItem[];
  /** May include lectures of other courses, which are kept. */
  selection: Lecture[];
  onChange: (selection: Lecture[]) => void;
}

interface SelectorRowProps {
  lecture: Lecture;
  number: number;
  isAdded: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

function SelectorRow({
  lecture,
  number,
  isAdded,
  isSelected,
  onToggle,
}: Readonly<SelectorRowProps>): ReactNode {
  const { t } = useTranslation(["plans", "catalogue"]);
  const format = useFormat();
  const isCompleted = useLectureProgress(lecture.id)?.completed;
  const isChecked = isSelected || isAdded;

  return (
    <Pressable
      haptic
      role="checkbox"
      aria-checked={isChecked}
      disabled={isAdded}
      onPress={onToggle}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        tone={isSelected ? "accent" : "muted"}
      />
      <View className="flex-1">
        <Text
          weight="semibold"
          tone={isAdded ? "muted" : "foreground"}
          numberOfLines={2}
        >
          {format.localize(lecture, "title")}
        </Text>
        <Text variant="caption" tone="muted">
          {isAdded
            ? t("add.alreadyAdded")
            : format.details([
                t("catalogue:lecture.number", { number }),
                format.duration(lecture.durationSec),
                isCompleted && t("catalogue:lecture.status.completed"),
              ])}
        </Text>
      </View>
    </Pressable>
  );
}

export function LectureSelector({
  courseId,
  existingItems = [],
  selection,
  onChange,
}: Readonly<LectureSelectorProps>): ReactNode {
  const { t } = useTranslation(["plans", "catalogue"]);
  const format = useFormat();
  const query = useCourse(courseId);
  const addedIds = new Set(existingItems.map(({ lectureId }) => lectureId));
  const selectedIds = new Set(selection.map(({ id }) => id));
  const selectableLectures =
    query.data?.lectures.filter(({ id }) => !addedIds.has(id)) ?? [];
  const isAllSelected = selectableLectures.every(({ id }) =>
    selectedIds.has(id),
  );

  /** Keeps a course's lectures in its own order, whatever the order of the taps. */
  function selectLectures(isSelected: (lecture: Lecture) => boolean): void {
    onChange([
      ...selection.filter((lecture) => lecture.courseId !== courseId),
      ...selectableLectures.filter(isSelected),
    ]);
  }

  function toggleLecture(lectureId: string): void {
    selectLectures(({ id }) =>
      id === lectureId ? !selectedIds.has(id) : selectedIds.has(id),
    );
  }

  const toggleAllAction = {
    label: isAllSelected ? t("add.selectNone") : t("add.selectAll"),
    onPress: () => selectLectures(() => !isAllSelected),
  };

  return (
    <List
      key={courseId}
      data={query.data?.lectures}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <SelectorRow
          lecture={item}
          number={index + 1}
          isAdded={addedIds.has(item.id)}
          isSelected={selectedIds.has(item.id)}
          onToggle={() => toggleLecture(item.id)}
        />
      )}
      ListHeaderComponent={
        query.data && (
          <View className="py-2">
            <SectionHeader
              title={format.localize(query.data, "title")}
              action={
                selectableLectures.length > 0 ? toggleAllAction : undefined
              }
            />
          </View>
        )
      }
      ListEmptyComponent={
        <QueryState
          query={query}
          skeleton={<SkeletonList thumbnailClassName="size-7 rounded-full" />}
        >
          {() => (
            <EmptyState
              icon="videocam"
              title={t("catalogue:course.noLecturesTitle")}
              message={t("catalogue:course.noLecturesMessage")}
            />
          )}
        </QueryState>
      }
    />
  );
}
