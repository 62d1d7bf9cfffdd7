import { Share } from "react-native";

import { showToast } from "@/components/ui/toast";
import { useLocalization } from "@/hooks/use-localization";
import type { Course } from "@/lib/catalogue/course";
import type { Note } from "@/lib/notes/note";
import { buildShareText } from "@/lib/notes/share-text";

/** Returns a function that opens the system's share sheet with notes as text. */
export function useShareNotes(course: Course): (notes: Note[]) => void {
  const localization = useLocalization();

  return function shareNotes(notes) {
    Share.share({ message: buildShareText(course, notes, localization) }).catch(
      () => showToast(localization.t("notes:shareFailed"), "error"),
    );
  };
}
