import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { GRADIENTS } from "@/constants/theme";
import { useCourseNotes } from "@/hooks/notes/use-notes";
import { useLocalization } from "@/hooks/use-localization";
import type { Course } from "@/lib/catalogue/course";
import { getLectureRoute } from "@/lib/catalogue/routes";
import { groupNotesByLecture } from "@/lib/notes/note";
import { getGroupTitle } from "@/lib/notes/share-text";

import { NoteList } from "./note-list";
import { useShareNotes } from "./use-share-notes";

export function CourseNotes({
  course,
}: Readonly<{ course: Course }>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const router = useRouter();
  const notes = useCourseNotes(course.id);
  const shareNotes = useShareNotes(course);

  if (notes.length === 0) {
    return (
      <EmptyState
        icon="create"
        gradient={GRADIENTS.orange}
        title={t("notes:empty.title")}
        message={t("notes:empty.course")}
      />
    );
  }
  return (
    <View className="gap-5">
      {groupNotesByLecture(course, notes).map((group) => {
        const { lecture } = group;
        return (
          <View key={lecture?.id ?? "removed"} className="gap-2">
            <Text role="heading" variant="label">
              {getGroupTitle(group, localization)}
            </Text>
            <NoteList
              course={course}
              notes={group.notes}
              onOpen={
                lecture &&
                ((note) =>
                  router.push(getLectureRoute(lecture, note.positionSec)))
              }
            />
          </View>
        );
      })}
      <Button
        variant="tinted"
        size="small"
        icon="share-social-outline"
        label={t("notes:shareAll")}
        onPress={() => shareNotes(notes)}
      />
    </View>
  );
}
