import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Pressable } from "@/components/ui/pressable";
import { UserText } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { Note } from "@/lib/notes/note";

interface NoteCardProps {
  note: Note;
  /** Undefined for the note of a removed lecture. */
  onPlay?: () => void;
  onOpenMenu: (note: Note) => void;
}

export function NoteCard({
  note,
  onPlay,
  onOpenMenu,
}: Readonly<NoteCardProps>): ReactNode {
  const { t } = useTranslation("notes");
  const time = useFormat().clock(note.positionSec);

  return (
    <View className="flex-row items-start rounded-2xl bg-fill">
      <Pressable
        disabled={!onPlay}
        accessibilityHint={t("playFrom", { time })}
        onPress={onPlay}
        className="flex-1 flex-row items-start gap-3 py-3.5 ps-3.5"
      >
        <Pill label={time} />
        <UserText className="flex-1">{note.text}</UserText>
      </Pressable>
      <IconButton
        icon="ellipsis-vertical"
        size={18}
        tone="muted"
        className="mt-1"
        label={t("options", { time })}
        onPress={() => onOpenMenu(note)}
      />
    </View>
  );
}
