import { useAccount } from "@/hooks/use-account";
import { useRecords } from "@/hooks/use-records";
import { type Note, sortNotes } from "@/lib/notes/note";

export function useCourseNotes(courseId: string): Note[] {
  const notes = useRecords(useAccount().notes);
  return sortNotes(notes.filter((note) => note.courseId === courseId));
}

export function useLectureNotes(lectureId: string): Note[] {
  const notes = useRecords(useAccount().notes);
  return sortNotes(notes.filter((note) => note.lectureId === lectureId));
}
