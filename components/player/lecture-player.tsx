import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CoursePaymentSheet } from "@/components/payments/course-payment-sheet";
import { joinClasses } from "@/components/ui/class-names";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { CONTENT_COLUMN } from "@/components/ui/screen";
import { useLecturePlayback } from "@/hooks/player/use-lecture-playback";
import type { Fullscreen } from "@/hooks/player/use-fullscreen";
import { useFollowingLecture } from "@/hooks/player/use-lecture-navigation";
import { PlaybackSessionContext } from "@/hooks/player/use-playback";
import { isCourseLocked } from "@/lib/catalogue/course";

import type { LectureActionProps } from "./lecture-action-props";
import { LectureDetails } from "./lecture-details";
import { LockedDetails } from "./locked-details";
import { SlowConnectionNotice } from "./slow-connection-notice";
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
  const insets = useSafeAreaInsets();
  const nextLecture = useFollowingLecture(course, lecture.id, planId);
  const [isBuying, setIsBuying] = useState(false);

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
            CONTENT_COLUMN,
            fullscreen.isActive ? "hidden" : "flex",
          )}
          style={{ paddingBottom: insets.bottom }}
        >
          <SlowConnectionNotice />
          {isCourseLocked(course) ? (
            <LockedDetails
              course={course}
              lecture={lecture}
              onBuy={() => setIsBuying(true)}
            />
          ) : (
            <LectureDetails
              course={course}
              lecture={lecture}
              nextLecture={nextLecture}
            />
          )}
          <OfflineBanner />
        </View>
        {/* Outside LockedDetails, which a successful payment removes. */}
        <CoursePaymentSheet
          course={course}
          visible={isBuying}
          onClose={() => setIsBuying(false)}
        />
      </View>
    </PlaybackSessionContext>
  );
}
