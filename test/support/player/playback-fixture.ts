import { setImmediate as flushPromises } from "node:timers/promises";

import type { VideoPlayer } from "expo-video";
import { createStore } from "zustand/vanilla";

import { createFakeAdapters } from "@/dev/fakes/fake-adapters";
import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { ApiError } from "@/lib/api/errors";
import type { ApiClient } from "@/lib/api/client";
import type { Lecture } from "@/lib/catalogue/course";
import type { MediaQuality } from "@/lib/player/quality";
import {
  applyPlaybackReport,
  type LectureProgress,
  type PlaybackReport,
} from "@/lib/progress/lecture-progress";
import { createPlayerService } from "@/services/player/player-service";
import type { SavedCopySource } from "@/services/player/saved-copy-source";
import type { ServerClock } from "@/services/server-clock";

import { FakeVideoPlayer } from "./fake-video-player";

export const DURATION_SEC = 7200;

const LECTURE = {
  id: "lecture",
  courseId: "course",
  durationSec: DURATION_SEC,
} as Lecture;

export function createSavedCopies(quality: MediaQuality = "sd") {
  const copy = {
    status: "playable" as const,
    url: "saved:1",
    quality,
    reportFailure: jest.fn(),
    close: jest.fn(),
  };
  let urlListener = (_url: string) => {};
  return {
    copy,
    changeUrl: (url: string) => urlListener(url),
    async open(_lectureId: string, onUrlChange: (url: string) => void) {
      urlListener = onUrlChange;
      return copy;
    },
  };
}

function createProgress() {
  const store = createStore(() => ({
    byLectureId: {} as Record<string, LectureProgress>,
  }));
  const get = () => store.getState().byLectureId[LECTURE.id];
  function applyReport(report: PlaybackReport) {
    const row = applyPlaybackReport(get(), report, "2027-03-01T09:00:00Z");
    store.setState({ byLectureId: { [LECTURE.id]: row } });
  }
  return {
    store,
    get,
    record: jest.fn(applyReport),
    async sync() {},
    setPosition: (positionSec: number) =>
      applyReport({
        ...LECTURE,
        lectureId: LECTURE.id,
        positionSec,
        addedWatchedSec: 0,
      }),
  };
}

interface PlaybackOptions {
  storedPositionSec?: number;
  startPositionSec?: number;
  savedCopies?: SavedCopySource;
  isOnline?: boolean;
  mediaErrorStatus?: number;
}

/** Opens a lecture with a clock that moves only on request, and URLs that last an hour. */
export async function openPlayback({
  storedPositionSec,
  startPositionSec,
  savedCopies = { open: async () => ({ status: "unavailable" }) },
  isOnline = true,
  mediaErrorStatus,
}: PlaybackOptions = {}) {
  let nowMs = 0;
  const clock = { getTimeMs: () => nowMs, getMonotonicMs: () => nowMs };
  const adapters = createFakeAdapters({ apiBaseUrl: "" });
  adapters.network.setStatus({ isOnline });
  const media = { requestCount: 0, errorStatus: mediaErrorStatus };
  const api = {
    async GET(
      _path: string,
      { params }: { params: { query: { quality: string } } },
    ) {
      media.requestCount++;
      if (media.errorStatus !== undefined)
        throw new ApiError("refused", media.errorStatus, "refused by the test");
      const data = {
        url: `${params.query.quality}:${media.requestCount}`,
        expiresAt: new Date(nowMs + 3_600_000).toISOString(),
      };
      return { data, response: new Response() };
    },
  };
  const progress = createProgress();
  if (storedPositionSec) progress.setPosition(storedPositionSec);

  const { createSession, settings } = createPlayerService(
    {
      adapters,
      api: api as unknown as ApiClient,
      clock: clock as ServerClock,
      storage: createMemoryStorage(),
    },
    progress,
    savedCopies,
  );
  const session = createSession({
    lecture: LECTURE,
    metadata: {},
    startPositionSec,
  });
  const player = new FakeVideoPlayer();
  const detach = session.attach(player as unknown as VideoPlayer);

  /** Lets a pending request finish, and its source become ready. */
  async function finishLoading() {
    await flushPromises();
    if (player.status === "loading") player.setStatus("readyToPlay");
  }
  await finishLoading();

  return {
    adapters,
    detach,
    finishLoading,
    media,
    player,
    progress,
    session,
    settings,
    getState: session.store.getState,
    advanceSeconds(seconds: number) {
      for (let second = 0; second < seconds; second++) {
        nowMs += 1000;
        player.tick();
      }
    },
    async failSource() {
      player.setStatus("error");
      await finishLoading();
    },
  };
}
