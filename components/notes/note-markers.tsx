import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { clampFraction } from "@/components/ui/progress";
import { THEME_COLORS } from "@/constants/theme";
import { useLectureNotes } from "@/hooks/notes/use-notes";
import type { Lecture } from "@/lib/catalogue/course";

const ANDROID_TRACK_PADDING = 16;

/** Lies over the seek bar's slider, across the range that its thumb travels. */
export function NoteMarkers({
  lecture,
  thumbSize,
}: Readonly<{ lecture: Lecture; thumbSize: number }>): ReactNode {
  const notes = useLectureNotes(lecture.id);
  // Notes within one percent of the duration share a marker, which limits the number of views.
  const percentages = new Set(
    notes.map(({ positionSec }) =>
      Math.round(clampFraction(positionSec / lecture.durationSec) * 100),
    ),
  );
  const inset =
    Platform.OS === "android" ? ANDROID_TRACK_PADDING : thumbSize / 2;

  return (
    <View
      className="absolute inset-0 justify-center"
      style={{ marginHorizontal: inset, pointerEvents: "none" }}
    >
      {[...percentages].map((percentage) => (
        <View
          key={percentage}
          testID="note-marker"
          className="absolute -ms-1 size-2 rounded-full"
          style={{
            backgroundColor: THEME_COLORS.dark.warning,
            start: `${percentage}%`,
          }}
        />
      ))}
    </View>
  );
}
