import { StatusBar } from "expo-status-bar";
import { type VideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LightStatusBar } from "@/components/ui/light-status-bar";
import type { Fullscreen } from "@/hooks/player/use-fullscreen";
import { usePlayback } from "@/hooks/player/use-playback";
import type { Lecture } from "@/lib/catalogue/course";
import { selectIsAudioOnly } from "@/store/playback";

import { CoverBackdrop } from "./cover-backdrop";
import type { LectureActionProps } from "./lecture-action-props";
import { PlayerOverlay } from "./player-overlay";

const ASPECT_RATIO = 16 / 9;
// Three rows of controls and two lines of captions need more than 16:9 gives on a narrow phone.
const MIN_HEIGHT = 220;
const MAX_HEIGHT_FRACTION = 0.5;
const VIDEO_STYLE = { width: "100%", height: "100%" } as const;

interface VideoFrameProps extends LectureActionProps {
  nextLecture: Lecture | undefined;
  videoPlayer: VideoPlayer;
  fullscreen: Fullscreen;
}

/** Fullscreen resizes this view: Android's own fullscreen would allow screen capture. */
export function VideoFrame({
  videoPlayer,
  ...overlayProps
}: Readonly<VideoFrameProps>): ReactNode {
  const { course, fullscreen } = overlayProps;
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const hasPicture = usePlayback(
    (state) => state.status !== "failed" && !selectIsAudioOnly(state),
  );
  const height = Math.max(
    Math.min(window.width / ASPECT_RATIO, window.height * MAX_HEIGHT_FRACTION),
    MIN_HEIGHT,
  );

  return (
    <View
      className="bg-video"
      style={fullscreen.isActive ? { flex: 1 } : { paddingTop: insets.top }}
    >
      {fullscreen.isActive ? <StatusBar hidden /> : <LightStatusBar />}
      {/* A minimum, so that a message in large text makes the frame taller. */}
      <View style={fullscreen.isActive ? { flex: 1 } : { minHeight: height }}>
        <View aria-hidden className="absolute inset-0">
          <VideoView
            player={videoPlayer}
            style={VIDEO_STYLE}
            contentFit="contain"
            nativeControls={false}
            allowsPictureInPicture={false}
            allowsVideoFrameAnalysis={false}
            fullscreenOptions={{ enable: false }}
            crossOrigin="anonymous"
          />
        </View>
        {!hasPicture && <CoverBackdrop courseId={course.id} />}
        <PlayerOverlay {...overlayProps} />
      </View>
    </View>
  );
}
