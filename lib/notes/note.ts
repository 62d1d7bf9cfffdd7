import type { Schemas } from "@/lib/api/types";
import type { Course, Lecture } from "@/lib/catalogue/course";

export type Note = Schemas["NoteItem"];

export const MAX_NOTE_LENGTH = 2000;

export interface NoteGroup {
  /** Undefined for the notes of lectures that the course no longer has. */
  lecture: Lecture | undefined;
  notes: Note[];
}

export function sortNotes(notes: Note[]): Note[] {
  return [...notes].sort(
    (first, second) =>
      first.positionSec - second.positionSec ||
      first.id.localeCompare(second.id),
  );
}

/** Returns the groups in lecture order, without empty ones. */
export function groupNotesByLecture(
  { lectures }: Pick<Course, "lectures">,
  notes: Note[],
): NoteGroup[] {
  const lectureIds = new Set(lectures.map(({ id }) => id));
  const notesByLectureId = new Map<string | undefined, Note[]>();
  for (const note of notes) {
    const key = lectureIds.has(note.lectureId) ? note.lectureId : undefined;
    const groupNotes = notesByLectureId.get(key) ?? [];
    groupNotes.push(note);
    notesByLectureId.set(key, groupNotes);
  }
  return [...lectures, undefined].flatMap((lecture) => {
    const groupNotes = notesByLectureId.get(lecture?.id);
    return groupNotes ? { lecture, notes: groupNotes } : [];
  });
}
