import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import type { ProgressService } from "@/services/progress/progress-service";
import {
  createPlayerSettingsStore,
  type PlayerSettingsStore,
} from "@/store/player-settings";

import {
  createPlaybackSession,
  type PlaybackSession,
  type SessionOptions,
} from "./playback-session";
import type { SavedCopySource } from "./saved-copy-source";
import { createSourceResolver } from "./source-resolver";

export interface PlayerService extends AccountService {
  settings: PlayerSettingsStore;
  createSession(options: SessionOptions): PlaybackSession;
}

export function createPlayerService(
  context: Pick<AccountContext, "adapters" | "api" | "clock" | "storage">,
  progress: ProgressService,
  savedCopies: SavedCopySource,
): PlayerService {
  const { adapters, clock, storage } = context;
  const settings = createPlayerSettingsStore(storage);
  const resolveSource = createSourceResolver(context, savedCopies);

  return {
    settings,
    createSession: (options) =>
      createPlaybackSession(
        { adapters, clock, progress, resolveSource, settings },
        options,
      ),
  };
}
