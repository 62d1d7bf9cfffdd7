import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { usePlaybackSession } from "@/hooks/player/use-playback";
import type { Course } from "@/lib/catalogue/course";
import type { Note } from "@/lib/notes/note";

import { NoteList } from "./note-list";

export function LectureNotes({
  course,
  notes,
}: Readonly<{ course: Course; notes: Note[] }>): ReactNode {
  const { t } = useTranslation("notes");
  const session = usePlaybackSession();

  if (notes.length === 0) {
    return (
      <Notice
        tone="warning"
        icon="bulb-outline"
        title={t("empty.title")}
        message={t("empty.lecture")}
      />
    );
  }
  return (
    <NoteList
      course={course}
      notes={notes}
      onOpen={(note) => session.seekTo(note.positionSec)}
    />
  );
}
