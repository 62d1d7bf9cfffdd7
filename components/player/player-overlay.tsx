import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CaptionOverlay } from "@/components/transcripts/caption-overlay";
import { joinClasses } from "@/components/ui/class-names";
import { Pressable } from "@/components/ui/pressable";
import { useControlsVisibility } from "@/hooks/player/use-controls-visibility";
import type { Fullscreen } from "@/hooks/player/use-fullscreen";
import { usePlayback } from "@/hooks/player/use-playback";
import { useTranscripts } from "@/hooks/transcripts/use-transcripts";
import type { Lecture } from "@/lib/catalogue/course";
import { selectHasMedia } from "@/store/playback";

import { EndedPanel } from "./ended-panel";
import { FailurePanel } from "./failure-panel";
import type { LectureActionProps } from "./lecture-action-props";
import { PlayerSheets, type PlayerSheetName } from "./player-sheets";
import { SeekRow } from "./seek-row";
import { ShowControlsButton } from "./show-controls-button";
import { TopBar } from "./top-bar";
import { TransportControls } from "./transport-controls";

interface PlayerOverlayProps extends LectureActionProps {
  nextLecture: Lecture | undefined;
  fullscreen: Fullscreen;
}

export function PlayerOverlay({
  course,
  lecture,
  nextLecture,
  fullscreen,
}: Readonly<PlayerOverlayProps>): ReactNode {
  const { t } = useTranslation("player");
  const insets = useSafeAreaInsets();
  const failure = usePlayback((state) => state.failure);
  const hasEnded = usePlayback((state) => state.status === "ended");
  // A long lecture's transcripts would delay its first frame on a slow link.
  const hasMedia = usePlayback(selectHasMedia);
  const { query, transcript } = useTranscripts(course, lecture.id, hasMedia);
  const [openSheet, setOpenSheet] = useState<PlayerSheetName | null>(null);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const controls = useControlsVisibility(openSheet !== null || isScrubbing);
  const fullscreenPadding = {
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <View className="grow">
      {/* Transparent and still mounted when hidden, so that it can fade. */}
      <View
        className={joinClasses(
          "grow bg-scrim transition-opacity duration-200",
          controls.isVisible ? "opacity-100" : "opacity-0",
        )}
        style={fullscreen.isActive ? fullscreenPadding : undefined}
      >
        {/* A second layer, which keeps white controls legible over a white slide. */}
        <View className="absolute inset-0 bg-scrim opacity-60" />
        <Pressable
          aria-label={t("controls.hide")}
          onPress={controls.hide}
          className="absolute inset-0"
        />
        <TopBar
          lecture={lecture}
          fullscreen={fullscreen}
          hasCaptions={transcript !== undefined}
          onOpenSheet={setOpenSheet}
        />
        {failure ? (
          <FailurePanel failure={failure} courseId={course.id} />
        ) : (
          <>
            {hasEnded ? (
              <EndedPanel nextLecture={nextLecture} />
            ) : (
              <TransportControls onInteraction={controls.show} />
            )}
            <SeekRow
              lecture={lecture}
              nextLecture={nextLecture}
              fullscreen={fullscreen}
              onScrubbingChange={(value) => {
                setIsScrubbing(value);
                controls.show();
              }}
            />
          </>
        )}
      </View>
      {transcript && !failure && !hasEnded && (
        <CaptionOverlay
          transcript={transcript}
          isFullscreen={fullscreen.isActive}
          isAboveControls={controls.isVisible}
        />
      )}
      {!controls.isVisible && <ShowControlsButton onPress={controls.show} />}
      <PlayerSheets
        lecture={lecture}
        transcripts={query.data ?? []}
        transcript={transcript}
        openSheet={openSheet}
        onClose={() => {
          setOpenSheet(null);
          controls.show();
        }}
      />
    </View>
  );
}
