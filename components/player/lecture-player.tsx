import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { useLecturePlayback } from "@/hooks/player/use-lecture-playback";
import type { Fullscreen } from "@/hooks/player/use-fullscreen";
import { useFollowingLecture } from "@/hooks/player/use-lecture-navigation";
import { PlaybackSessionContext } from "@/hooks/player/use-playback";

import type { LectureActionProps } from "./lecture-action-props";
import { LectureDetails } from "./lecture-details";
import { VideoFrame } from "./video-frame";

interface LecturePlayerProps extends LectureActionProps {
  planId?: string;
  startPositionSec?: number;
  fullscreen: Fullscreen;
}

export function LecturePlayer({
  course,
  lecture,
  planId,
  startPositionSec,
  fullscreen,
}: Readonly<LecturePlayerProps>): ReactNode {
  const { session, videoPlayer } = useLecturePlayback(
    course,
    lecture,
    startPositionSec,
  );
  const nextLecture = useFollowingLecture(course, lecture.id, planId);

  return (
    <PlaybackSessionContext value={session}>
      <View className="flex-1 bg-background">
        <VideoFrame
          course={course}
          lecture={lecture}
          nextLecture={nextLecture}
          videoPlayer={videoPlayer}
          fullscreen={fullscreen}
        />
        {/* Hidden and not unmounted, so that a rotation keeps the tab and a note's draft. */}
        <View
          className={joinClasses(
            "flex-1",
            fullscreen.isActive ? "hidden" : "flex",
          )}
        >
          <LectureDetails
            course={course}
            lecture={lecture}
            nextLecture={nextLecture}
          />
        </View>
      </View>
    </PlaybackSessionContext>
  );
}
