import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "@/components/ui/bottom-sheet";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { MAX_NOTE_LENGTH, type Note } from "@/lib/notes/note";
import type { RecordDraft } from "@/services/sync/synced-collection";

interface NoteEditorProps extends Omit<SheetProps, "title"> {
  draft: RecordDraft<Note>;
  /** The version that is edited. If another device changes it meanwhile, both texts are kept. */
  original?: Note;
}

export function NoteEditor({
  draft,
  original,
  ...sheetProps
}: Readonly<NoteEditorProps>): ReactNode {
  const { t } = useTranslation("notes");
  const format = useFormat();
  const { notes } = useAccount();

  return (
    <PromptSheet
      {...sheetProps}
      multiline
      title={t("noteAt", { time: format.clock(draft.positionSec) })}
      label={t("editor.label")}
      placeholder={t("editor.placeholder")}
      maxLength={MAX_NOTE_LENGTH}
      initialValue={draft.text}
      onSubmit={(text) => notes.save({ ...draft, text }, original)}
    />
  );
}
