import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Note } from "@/lib/notes/note";

import { NoteEditor } from "./note-editor";

type NoteAction = "edit" | "share" | "delete";

interface NoteMenuProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
  onShare: () => void;
}

export function NoteMenu({
  note,
  visible,
  onClose,
  onShare,
}: Readonly<NoteMenuProps>): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const format = useFormat();
  const { notes } = useAccount();
  const [chosenAction, setChosenAction] = useState<NoteAction | null>(null);
  const [activeAction, setActiveAction] = useState<NoteAction | null>(null);

  function chooseAction(action: NoteAction): void {
    setChosenAction(action);
    onClose();
  }

  function startChosenAction(): void {
    if (chosenAction === "share") onShare();
    else setActiveAction(chosenAction);
    setChosenAction(null);
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t("noteAt", { time: format.clock(note.positionSec) })}
        onClose={onClose}
        onDismissed={startChosenAction}
      >
        <RowGroup>
          <Row
            icon="create"
            color="orange"
            label={t("common:actions.edit")}
            showsChevron={false}
            onPress={() => chooseAction("edit")}
          />
          <Row
            icon="share-social"
            color="blue"
            label={t("share")}
            showsChevron={false}
            onPress={() => chooseAction("share")}
          />
          <Row
            destructive
            icon="trash"
            color="red"
            label={t("common:actions.delete")}
            showsChevron={false}
            onPress={() => chooseAction("delete")}
          />
        </RowGroup>
      </BottomSheet>
      <NoteEditor
        draft={note}
        visible={activeAction === "edit"}
        onClose={() => setActiveAction(null)}
      />
      <ConfirmSheet
        destructive
        visible={activeAction === "delete"}
        title={t("delete.title")}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        onConfirm={async () => notes.remove(note.id)}
        onClose={() => setActiveAction(null)}
      />
    </>
  );
}
