import { createContext, use } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import type { PlaybackSession } from "@/services/player/playback-session";
import type { PlaybackState } from "@/store/playback";
import type { PlayerSettings } from "@/store/player-settings";

export const PlaybackSessionContext = createContext<PlaybackSession | null>(
  null,
);

export function usePlaybackSession(): PlaybackSession {
  const session = use(PlaybackSessionContext);
  if (!session) throw new Error("PlaybackSessionContext has no provider");
  return session;
}

/** The position changes four times a second, so select no more than is shown. */
export function usePlayback<Value>(
  select: (state: PlaybackState) => Value,
): Value {
  return useStore(usePlaybackSession().store, select);
}

export function usePlayerSettings<Value>(
  select: (settings: PlayerSettings) => Value,
): Value {
  return useStore(useAccount().player.settings, select);
}
