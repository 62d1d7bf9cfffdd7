import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useLocalization } from "@/hooks/use-localization";
import type { Course } from "@/lib/catalogue/course";
import { getLectureRoute } from "@/lib/catalogue/routes";
import {
  groupNotesByLecture,
  type Note,
  type NoteGroup,
} from "@/lib/notes/note";
import { getGroupTitle } from "@/lib/notes/share-text";

import { NoteCard } from "./note-card";

export interface GroupedNote {
  note: Note;
  group: NoteGroup;
}

interface CourseNoteRowProps extends GroupedNote {
  onOpenMenu: (note: Note) => void;
}

/** Returns `notes` in lecture order. */
export function listGroupedNotes(course: Course, notes: Note[]): GroupedNote[] {
  return groupNotesByLecture(course, notes).flatMap((group) =>
    group.notes.map((note) => ({ note, group })),
  );
}

/** The first note of a lecture has the lecture's title above it. */
export function CourseNoteRow({
  note,
  group,
  onOpenMenu,
}: Readonly<CourseNoteRowProps>): ReactNode {
  const localization = useLocalization();
  const router = useRouter();
  const { lecture } = group;

  return (
    <View className="gap-2 px-6 pb-2">
      {note === group.notes[0] && (
        <Text role="heading" variant="label" className="pt-2">
          {getGroupTitle(group, localization)}
        </Text>
      )}
      <NoteCard
        note={note}
        onPlay={
          lecture &&
          (() => router.push(getLectureRoute(lecture, note.positionSec)))
        }
        onOpenMenu={onOpenMenu}
      />
    </View>
  );
}
