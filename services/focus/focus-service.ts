import { readData } from "@/lib/api/client";
import type { Unsubscribe } from "@/lib/device/subscription";
import {
  buildReminderNotifications,
  buildTimerNotifications,
  REMINDER_ID_PREFIX,
  TIMER_ID_PREFIX,
} from "@/lib/focus/notifications";
import type { Reminder } from "@/lib/focus/reminder";
import {
  type PomodoroSettings,
  selectSettings,
  type SettingsRecord,
} from "@/lib/focus/settings";
import { listPhaseEnds } from "@/lib/focus/timer";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { getCurrentLocalization } from "@/services/current-localization";
import {
  createSyncedCollection,
  type SyncedCollection,
} from "@/services/sync/synced-collection";

import { createHistoryService, type HistoryService } from "./history-service";
import { createScheduleReconciler } from "./notification-schedule";
import { createTimerService, type TimerService } from "./timer-service";

export interface FocusService extends AccountService {
  history: HistoryService;
  reminders: SyncedCollection<Reminder>;
  settings: SyncedCollection<SettingsRecord>;
  timer: TimerService;
  /** Brings the timer and the system's schedule up to date. Never rejects. */
  refresh(): Promise<void>;
}

export function createFocusService(context: AccountContext): FocusService {
  const { adapters, api, preferences } = context;
  const { appState, clock } = adapters;
  let subscriptions: Unsubscribe[] = [];
  let isStopped = false;

  const settings = createSyncedCollection<SettingsRecord>(context, {
    name: "focusSettings",
    version: 1,
    push: (items) => readData(api.PUT("/focus/settings", { body: { items } })),
    pull: (cursor) =>
      readData(api.GET("/focus/settings", { params: { query: { cursor } } })),
  });
  const reminders = createSyncedCollection<Reminder>(context, {
    name: "reminders",
    version: 1,
    push: (items) => readData(api.PUT("/focus/reminders", { body: { items } })),
    pull: (cursor) =>
      readData(api.GET("/focus/reminders", { params: { query: { cursor } } })),
  });
  const history = createHistoryService(context);
  const timer = createTimerService(context, {
    getSettings,
    recordSession: history.record,
    // Not after a tick, which at a phase end would cancel the alert as the system delivers it.
    onUserAction: () => void reconcileTimer(),
  });

  function getSettings(): PomodoroSettings {
    return selectSettings(settings.store.getState());
  }

  const reconcileTimer = createScheduleReconciler(adapters, {
    idPrefix: TIMER_ID_PREFIX,
    isStopped: () => isStopped,
    buildNotifications: () =>
      buildTimerNotifications(
        listPhaseEnds(timer.store.getState(), getSettings()),
        getCurrentLocalization(context),
        clock.getTimeMs(),
      ),
  });
  const reconcileReminders = createScheduleReconciler(adapters, {
    idPrefix: REMINDER_ID_PREFIX,
    isStopped: () => isStopped,
    buildNotifications: () =>
      buildReminderNotifications(
        reminders.list(),
        getCurrentLocalization(context),
      ),
  });

  async function refresh(): Promise<void> {
    timer.dispatch({ type: "tick" });
    await Promise.all([reconcileTimer(), reconcileReminders()]);
  }

  return {
    history,
    reminders,
    settings,
    timer,
    refresh,
    start() {
      subscriptions = [
        appState.subscribe((isActive) => isActive && refresh()),
        preferences.subscribe(refresh),
        reminders.store.subscribe(reconcileReminders),
        settings.store.subscribe(reconcileTimer),
      ];
      void refresh();
    },
    async sync() {
      await Promise.all([settings.sync(), reminders.sync(), history.sync()]);
    },
    stop() {
      isStopped = true;
      timer.stopTicking();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
