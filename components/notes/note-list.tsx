import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Pressable } from "@/components/ui/pressable";
import { UserText } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { Course } from "@/lib/catalogue/course";
import type { Note } from "@/lib/notes/note";

import { NoteMenu } from "./note-menu";
import { useShareNotes } from "./use-share-notes";

interface NoteListProps {
  course: Course;
  notes: Note[];
  /** Without it the notes cannot be played. */
  onOpen?: (note: Note) => void;
}

export function NoteList({
  course,
  notes,
  onOpen,
}: Readonly<NoteListProps>): ReactNode {
  const { t } = useTranslation("notes");
  const format = useFormat();
  const shareNotes = useShareNotes(course);
  // The note is kept after the menu closes, for the sheets that the menu opens.
  const [menu, setMenu] = useState<{ note: Note; isOpen: boolean }>();

  return (
    <View>
      <View className="gap-2">
        {notes.map((note) => {
          const time = format.clock(note.positionSec);
          return (
            <View
              key={note.id}
              className="flex-row items-start rounded-2xl bg-fill"
            >
              <Pressable
                disabled={!onOpen}
                accessibilityHint={t("playFrom", { time })}
                onPress={() => onOpen?.(note)}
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
                onPress={() => setMenu({ note, isOpen: true })}
              />
            </View>
          );
        })}
      </View>
      {menu && (
        <NoteMenu
          key={menu.note.id}
          note={menu.note}
          visible={menu.isOpen}
          onClose={() => setMenu({ note: menu.note, isOpen: false })}
          onShare={() => shareNotes([menu.note])}
        />
      )}
    </View>
  );
}
