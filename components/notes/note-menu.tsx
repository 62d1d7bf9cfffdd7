import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useSheetSubject } from "@/hooks/use-sheet-subject";
import type { Course } from "@/lib/catalogue/course";
import type { Note } from "@/lib/notes/note";

import { NoteEditor } from "./note-editor";
import { useShareNotes } from "./use-share-notes";

interface NoteMenuProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
  onShare: () => void;
}

function NoteMenu({
  note,
  visible,
  onClose,
  onShare,
}: Readonly<NoteMenuProps>): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const format = useFormat();
  const { notes } = useAccount();
  const [activeAction, setActiveAction] = useState<"edit" | "delete" | null>(
    null,
  );

  return (
    <>
      <MenuSheet
        visible={visible}
        title={t("noteAt", { time: format.clock(note.positionSec) })}
        onClose={onClose}
        actions={[
          {
            icon: "create",
            color: "orange",
            label: t("common:actions.edit"),
            onSelect: () => setActiveAction("edit"),
          },
          {
            icon: "share-social",
            color: "blue",
            label: t("share"),
            onSelect: onShare,
          },
          {
            icon: "trash",
            color: "red",
            label: t("common:actions.delete"),
            destructive: true,
            onSelect: () => setActiveAction("delete"),
          },
        ]}
      />
      <NoteEditor
        draft={note}
        original={note}
        visible={activeAction === "edit"}
        onClose={() => setActiveAction(null)}
      />
      <ConfirmSheet
        destructive
        visible={activeAction === "delete"}
        title={t("delete.title")}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        onConfirm={() => notes.remove(note.id)}
        onClose={() => setActiveAction(null)}
      />
    </>
  );
}

/** One menu for a whole list. Render it outside the list, which recycles its rows. */
export function useNoteMenu(course: Course): {
  noteMenu: ReactNode;
  openNoteMenu: (note: Note) => void;
} {
  const shareNotes = useShareNotes(course);
  // The subject is a snapshot, which a sync cannot change under the editor.
  const { subject: note, visible, open, onClose } = useSheetSubject<Note>();

  return {
    noteMenu: note && (
      <NoteMenu
        key={note.id}
        note={note}
        visible={visible}
        onClose={onClose}
        onShare={() => shareNotes([note])}
      />
    ),
    openNoteMenu: open,
  };
}
