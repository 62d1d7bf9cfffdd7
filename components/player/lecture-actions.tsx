import type { ReactNode } from "react";
import { View } from "react-native";

import { SaveLectureAction } from "@/components/downloads/save-lecture-action";
import { AddNoteAction } from "@/components/notes/add-note-action";
import { AddToPlanAction } from "@/components/plans/add-to-plan-action";
import { AskQuestionAction } from "@/components/questions/ask-question-action";
import { usePlaybackSession } from "@/hooks/player/use-playback";

import type { LectureActionProps } from "./lecture-action-props";

export function LectureActions(props: Readonly<LectureActionProps>): ReactNode {
  const { store } = usePlaybackSession();

  return (
    <View className="-mx-5 flex-row items-start gap-1">
      <SaveLectureAction {...props} />
      <AskQuestionAction
        {...props}
        getPositionSec={() => Math.floor(store.getState().positionSec)}
      />
      <AddNoteAction lecture={props.lecture} />
      <AddToPlanAction {...props} />
    </View>
  );
}
