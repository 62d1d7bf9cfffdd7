// expo-video's own Jest mock, with a record of the players and a status that starts as on a phone.
import type * as ExpoVideo from "expo-video";
import { createElement } from "react";
import { View } from "react-native";

type Writable<Type> = { -readonly [Key in keyof Type]: Type[Key] };

export type MockVideoPlayer = Writable<ExpoVideo.VideoPlayer> & {
  source: ExpoVideo.VideoSourceObject | null;
};

const actual = jest.requireActual<typeof ExpoVideo>("expo-video");

/** The players that have not been released, oldest first. */
export const activePlayers = new Set<MockVideoPlayer>();

export function setPlayerStatus(
  player: MockVideoPlayer,
  status: ExpoVideo.VideoPlayerStatus,
  error?: ExpoVideo.PlayerError,
): void {
  const oldStatus = player.status;
  player.status = status;
  player.emit("statusChange", { status, oldStatus, error });
}

function trackPlayer(videoPlayer: ExpoVideo.VideoPlayer): void {
  const player = videoPlayer as MockVideoPlayer;
  const resetStatus = () =>
    setPlayerStatus(player, player.source ? "loading" : "idle");
  resetStatus();
  player.addListener("sourceChange", resetStatus);
  player.release = () => void activePlayers.delete(player);
  activePlayers.add(player);
}

export const createVideoPlayer: typeof ExpoVideo.createVideoPlayer = (
  source,
) => {
  const player = actual.createVideoPlayer(source);
  trackPlayer(player);
  return player;
};

export const useVideoPlayer: typeof ExpoVideo.useVideoPlayer = (
  source,
  setup,
) =>
  actual.useVideoPlayer(source, (player) => {
    trackPlayer(player);
    setup?.(player);
  });

export function VideoView(props: ExpoVideo.VideoViewProps) {
  return createElement(View, { testID: "video-view", ...props });
}
