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
  const lecturesById = new Map(
    lectures.map((lecture) => [lecture.id, lecture]),
  );
  return [...lectures, undefined]
    .map((lecture) => ({
      lecture,
      notes: notes.filter(
        (note) => lecturesById.get(note.lectureId) === lecture,
      ),
    }))
    .filter((group) => group.notes.length > 0);
}
