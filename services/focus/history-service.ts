import type { StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import { getLocalDate } from "@/lib/calendar/local-date";
import { mergeSessions } from "@/lib/focus/history";
import type { PomodoroSession, SessionRecord } from "@/lib/focus/timer";
import type { AccountContext } from "@/services/account/context";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createHistoryStore, type HistoryState } from "@/store/focus";

export interface HistoryService {
  store: StoreApi<HistoryState>;
  record(session: PomodoroSession): void;
  sync(): Promise<void>;
}

/** Not a synced collection, which would load years of sessions at each launch. */
export function createHistoryService({
  api,
  clock,
  outbox,
  storage,
}: AccountContext): HistoryService {
  const store = createHistoryStore(storage);
  const queue = outbox.register<SessionRecord>("focusSessions", {
    async send(items) {
      await api.PUT("/focus/sessions", { body: { items } });
    },
  });

  /** Returns whether another page follows. */
  async function pullPage(): Promise<boolean> {
    const query = { cursor: store.getState().syncCursor };
    const { items, nextCursor, syncCursor } = await readData(
      api.GET("/focus/sessions", { params: { query } }),
    );
    if (items.length === 0) return false;
    // Old sessions are dropped only here, where the server has just confirmed the date.
    const today = getLocalDate(clock.getTimeMs());
    const sessions = items.filter(({ deleted }) => !deleted);
    store.setState((state) => ({
      ...mergeSessions(state, sessions, today),
      syncCursor,
    }));
    return Boolean(nextCursor);
  }

  return {
    store,
    record(session) {
      const updatedAt = clock.createTimestamp();
      queue.enqueue(session.id, { ...session, updatedAt, deleted: false });
      store.setState((state) => mergeSessions(state, [session]));
    },
    sync: coalesceCalls(async () => {
      let hasNextPage = true;
      while (hasNextPage) hasNextPage = await pullPage();
    }),
  };
}
