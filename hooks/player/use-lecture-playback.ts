import { useFocusEffect } from "expo-router";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import {
  type Course,
  hasCourseAccess,
  type Lecture,
} from "@/lib/catalogue/course";
import type { PlaybackSession } from "@/services/player/playback-session";
import { selectHasMedia } from "@/store/playback";

/** Plays `lecture` while the caller is mounted. Remount the caller to play another. */
export function useLecturePlayback(
  course: Course,
  lecture: Lecture,
  startPositionSec: number | undefined,
): { session: PlaybackSession; videoPlayer: VideoPlayer } {
  const { catalogue, player } = useAccount();
  const format = useFormat();
  const videoPlayer = useVideoPlayer(null);
  const [session] = useState(() =>
    player.createSession({
      lecture,
      startPositionSec,
      metadata: {
        title: format.localize(lecture, "title"),
        artist: format.localize(course, "title"),
      },
    }),
  );

  useEffect(() => session.attach(videoPlayer), [session, videoPlayer]);

  // Playing a free course enrols, and a refusal means that an enrolment was revoked.
  const hasAccess = hasCourseAccess(course);
  const isAccessOutdated = useStore(session.store, (state) =>
    hasAccess ? state.failure === "locked" : selectHasMedia(state),
  );
  useEffect(() => {
    if (isAccessOutdated) void catalogue.refreshAccess(course.id);
  }, [catalogue, course.id, isAccessOutdated]);

  // A purchase made from the locked state starts the lecture.
  useFocusEffect(
    useCallback(() => {
      if (hasAccess && session.store.getState().failure === "locked")
        session.play();
    }, [hasAccess, session]),
  );

  // At unmount this follows the detachment above, so it does not reach the released player.
  useFocusEffect(useCallback(() => session.pause, [session]));

  return { session, videoPlayer };
}
