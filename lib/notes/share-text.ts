import type { Course } from "@/lib/catalogue/course";
import type { Localization } from "@/lib/i18n/localization";

import { groupNotesByLecture, type Note, type NoteGroup } from "./note";

type TextTools = Pick<Localization, "t" | "format">;

export function getGroupTitle(
  { lecture }: NoteGroup,
  { t, format }: TextTools,
): string {
  return lecture
    ? format.localize(lecture, "title")
    : t("notes:removedLecture");
}

/** Plain text: the course title, then each lecture's title above its notes. */
export function buildShareText(
  course: Course,
  notes: Note[],
  tools: TextTools,
): string {
  const { format } = tools;
  const sections = groupNotesByLecture(course, notes).map((group) =>
    [
      getGroupTitle(group, tools),
      ...group.notes.map(
        (note) => `[${format.clock(note.positionSec)}] ${note.text}`,
      ),
    ].join("\n"),
  );
  return [format.localize(course, "title"), ...sections].join("\n\n");
}
