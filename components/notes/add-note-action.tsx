import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionTile } from "@/components/ui/action-tile";
import { usePlaybackSession } from "@/hooks/player/use-playback";
import type { Lecture } from "@/lib/catalogue/course";

import { NoteEditor } from "./note-editor";

/** Playback pauses while the user writes, and continues afterwards. */
export function AddNoteAction({
  lecture,
}: Readonly<{ lecture: Lecture }>): ReactNode {
  const { t } = useTranslation("notes");
  const session = usePlaybackSession();
  const [isOpen, setIsOpen] = useState(false);
  const [playback, setPlayback] = useState(session.store.getState);

  function openEditor(): void {
    setPlayback(session.store.getState());
    session.pause();
    setIsOpen(true);
  }

  function closeEditor(): void {
    setIsOpen(false);
    if (playback.isPlaying) session.play();
  }

  return (
    <>
      <ActionTile
        icon="create-outline"
        tone="warning"
        label={t("add")}
        onPress={openEditor}
      />
      <NoteEditor
        visible={isOpen}
        onClose={closeEditor}
        draft={{
          courseId: lecture.courseId,
          lectureId: lecture.id,
          positionSec: Math.floor(playback.positionSec),
          text: "",
        }}
      />
    </>
  );
}
