import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { LectureNotes } from "@/components/notes/lecture-notes";
import {
  LectureQuestions,
  useLectureQuestionCount,
} from "@/components/questions/lecture-questions";
import { LectureTranscript } from "@/components/transcripts/lecture-transcript";
import { Tabs } from "@/components/ui/tabs";
import { useLectureNotes } from "@/hooks/notes/use-notes";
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

  // The transcript scrolls by itself, so it takes the heading's room and pins the tabs.
  if (tab === "transcript") {
    return (
      <>
        <View className="px-6 pt-2">{tabs}</View>
        <LectureTranscript course={course} lecture={lecture} />
      </>
    );
  }
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="gap-4 px-6 pb-6 pt-4"
      keyboardShouldPersistTaps="handled"
    >
      <LectureHeading course={course} lecture={lecture} />
      <LectureActions course={course} lecture={lecture} />
      <View className="gap-3">
        {tabs}
        {tab === "notes" ? (
          <LectureNotes course={course} notes={notes} />
        ) : (
          <LectureQuestions course={course} lecture={lecture} />
        )}
      </View>
      {nextLecture && <UpNext lecture={nextLecture} />}
    </ScrollView>
  );
}
