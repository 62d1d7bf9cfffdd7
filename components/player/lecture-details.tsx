import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoLectureNotes } from "@/components/notes/no-lecture-notes";
import { NoteCard } from "@/components/notes/note-card";
import { useNoteMenu } from "@/components/notes/note-menu";
import {
  LectureQuestions,
  useLectureQuestionCount,
} from "@/components/questions/lecture-questions";
import { LectureTranscript } from "@/components/transcripts/lecture-transcript";
import { List } from "@/components/ui/list";
import { Tabs } from "@/components/ui/tabs";
import { useLectureNotes } from "@/hooks/notes/use-notes";
import { usePlaybackSession } from "@/hooks/player/use-playback";
import type { Lecture } from "@/lib/catalogue/course";

import type { LectureActionProps } from "./lecture-action-props";
import { LectureActions } from "./lecture-actions";
import { LectureHeading } from "./lecture-heading";
import { UpNext } from "./up-next";

type DetailsTab = "notes" | "transcript" | "questions";

interface LectureDetailsProps extends LectureActionProps {
  nextLecture: Lecture | undefined;
}

export function LectureDetails({
  course,
  lecture,
  nextLecture,
}: Readonly<LectureDetailsProps>): ReactNode {
  const { t } = useTranslation("player");
  const session = usePlaybackSession();
  const { noteMenu, openNoteMenu } = useNoteMenu(course);
  const notes = useLectureNotes(lecture.id);
  const questionCount = useLectureQuestionCount(course.id, lecture.id);
  const [tab, setTab] = useState<DetailsTab>("notes");

  const tabs = (
    <Tabs<DetailsTab>
      options={[
        { value: "notes", label: t("tabs.notes"), count: notes.length },
        { value: "transcript", label: t("tabs.transcript") },
        {
          value: "questions",
          label: t("tabs.questions"),
          count: questionCount,
        },
      ]}
      value={tab}
      onChange={setTab}
    />
  );

  // The transcript scrolls by itself, so the heading is hidden and the tabs are fixed above it.
  if (tab === "transcript") {
    return (
      <>
        <View className="px-6 pt-2">{tabs}</View>
        <LectureTranscript course={course} lecture={lecture} />
      </>
    );
  }
  return (
    <>
      <List
        data={tab === "notes" ? notes : []}
        gap={8}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NoteCard
            note={item}
            onPlay={() => session.seekTo(item.positionSec)}
            onOpenMenu={openNoteMenu}
          />
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-3 pt-2">
            <LectureHeading course={course} lecture={lecture} />
            <LectureActions course={course} lecture={lecture} />
            {tabs}
          </View>
        }
        ListEmptyComponent={
          tab === "notes" ? (
            <NoLectureNotes />
          ) : (
            <LectureQuestions course={course} lecture={lecture} />
          )
        }
        ListFooterComponent={nextLecture && <UpNext lecture={nextLecture} />}
      />
      {noteMenu}
    </>
  );
}
