import { act, waitFor } from "@testing-library/react-native";

import {
  activePlayers,
  type MockVideoPlayer,
  setPlayerStatus,
} from "../mocks/expo-video";

function getPlayer(): MockVideoPlayer {
  const player = [...activePlayers].at(-1);
  if (!player) throw new Error("The app has no active video player");
  return player;
}

function emitPosition(positionSec: number): void {
  const player = getPlayer();
  player.currentTime = Math.min(positionSec, player.duration);
  player.bufferedPosition = player.currentTime;
  if (player.timeUpdateEventInterval > 0) {
    player.emit("timeUpdate", {
      currentTime: player.currentTime,
      bufferedPosition: player.bufferedPosition,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
    });
  }
  if (player.playing && player.currentTime === player.duration) {
    player.pause();
    player.emit("playToEnd");
  }
}

/** Emits the events of the native player. No video is decoded, and time passes only on request. */
export function createVideoControls(
  advanceClock: (seconds: number) => Promise<void>,
) {
  return {
    /** The newest player: `source.uri`, `currentTime`, `playing`, `playbackRate`, `emit`. */
    getPlayer,

    /** Waits until the app gives the player a source, then reports that it is ready. */
    async load(durationSec: number) {
      await waitFor(() => expect(getPlayer().status).toBe("loading"));
      const player = getPlayer();
      await act(() => {
        player.duration = durationSec;
        player.emit("sourceLoad", {
          videoSource: player.source,
          duration: durationSec,
          availableAudioTracks: [],
          availableSubtitleTracks: [],
          availableVideoTracks: [],
        });
        setPlayerStatus(player, "readyToPlay");
      });
    },

    /** Lets wall time pass on both clocks, a second at a time; the position moves while playing. */
    async playFor(wallSec: number) {
      for (let second = 0; second < wallSec; second++) {
        await advanceClock(1);
        const { currentTime, playbackRate, playing } = getPlayer();
        await act(() =>
          emitPosition(currentTime + (playing ? playbackRate : 0)),
        );
      }
    },

    /** Reports a position without any time passing. */
    jumpTo: (positionSec: number) => act(() => emitPosition(positionSec)),

    fail: (message = "The media could not be loaded") =>
      act(() => {
        getPlayer().pause();
        setPlayerStatus(getPlayer(), "error", { message });
      }),
  };
}
