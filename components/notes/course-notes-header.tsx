import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { GRADIENTS } from "@/constants/theme";
import type { Course } from "@/lib/catalogue/course";
import type { Note } from "@/lib/notes/note";

import { useShareNotes } from "./use-share-notes";

/** What a course's Notes tab shows above its rows. */
export function CourseNotesHeader({
  course,
  notes,
}: Readonly<{ course: Course; notes: Note[] }>): ReactNode {
  const { t } = useTranslation("notes");
  const shareNotes = useShareNotes(course);

  if (notes.length === 0) {
    return (
      <EmptyState
        icon="create"
        gradient={GRADIENTS.orange}
        title={t("empty.title")}
        message={t("empty.course")}
      />
    );
  }
  return (
    <Button
      variant="tinted"
      size="small"
      icon="share-social-outline"
      label={t("shareAll")}
      onPress={() => shareNotes(notes)}
    />
  );
}
