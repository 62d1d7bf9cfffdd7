import { addWeeks } from "date-fns/addWeeks";
import { set } from "date-fns/set";
import { setDay } from "date-fns/setDay";

import type { Clock } from "@/lib/device/clock";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  NotificationTrigger,
  ScheduledNotification,
} from "@/lib/device/local-notifications";
import { createPersistedStore } from "@/store/persisted-store";

export interface PresentedNotification extends LocalNotification {
  presentedAtMs: number;
}

interface PendingNotification extends ScheduledNotification {
  dueMs: number;
}

interface FakeState {
  permission: NotificationPermission;
  promptAnswer: NotificationPermission;
  hasExactAlarmPermission: boolean;
  scheduled: PendingNotification[];
  presented: PresentedNotification[];
  unreportedLink: string | null;
}

export interface FakeLocalNotifications extends LocalNotifications {
  /** Sets the permission (granted at first) and the user's answer to the next prompt. */
  setPermission(
    permission: NotificationPermission,
    promptAnswer?: NotificationPermission,
  ): void;
  setExactAlarmPermission(isGranted: boolean): void;
  listScheduled(): ScheduledNotification[];
  /** What has appeared and was neither tapped nor dismissed, oldest first. */
  listPresented(): PresentedNotification[];
  /** Taps a presented notification; a closed app receives the tap at its next launch. */
  tap(id: string): void;
  /** Loses every scheduled notification, as after a force-stop on Android. */
  dropSchedule(): void;
}

const IOS_PENDING_LIMIT = 64;

function getDueMs(trigger: NotificationTrigger, afterMs: number): number {
  if (trigger.type === "date") return trigger.timeMs;
  const thisWeek = set(setDay(afterMs, trigger.weekday), {
    hours: trigger.hour,
    minutes: trigger.minute,
    seconds: 0,
    milliseconds: 0,
  });
  return addWeeks(thisWeek, thisWeek.getTime() > afterMs ? 0 : 1).getTime();
}

function excludeId<Item extends LocalNotification>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter((item) => item.id !== id);
}

export function createFakeLocalNotifications(
  backingStorage: KeyValueStorage,
  clock: Clock,
): FakeLocalNotifications {
  const store = createPersistedStore<FakeState>(backingStorage, {
    name: "fake.localNotifications",
    version: 1,
    initialState: {
      permission: "granted",
      promptAnswer: "granted",
      hasExactAlarmPermission: true,
      scheduled: [],
      presented: [],
      unreportedLink: null,
    },
  });
  const tapListeners = new Set<(link: string) => void>();

  function presentAt(
    notification: LocalNotification,
    presentedAtMs: number,
  ): void {
    const { permission, presented } = store.getState();
    if (permission !== "granted") return;
    store.setState({
      presented: [
        ...excludeId(presented, notification.id),
        { ...notification, presentedAtMs },
      ],
    });
  }

  /** Every access first delivers what became due, so delivery needs no running app. */
  function readState(): FakeState {
    const nowMs = clock.getTimeMs();
    const due = store
      .getState()
      .scheduled.filter(({ dueMs }) => dueMs <= nowMs)
      .sort((first, second) => first.dueMs - second.dueMs);
    for (const { trigger, dueMs, ...notification } of due) {
      presentAt(notification, dueMs);
      const scheduled = excludeId(store.getState().scheduled, notification.id);
      if (trigger.type === "weekly") {
        const nextDueMs = getDueMs(trigger, nowMs);
        scheduled.push({ ...notification, trigger, dueMs: nextDueMs });
      }
      store.setState({ scheduled });
    }
    return store.getState();
  }

  function updateState(
    getChanges: (state: FakeState) => Partial<FakeState>,
  ): void {
    store.setState(getChanges(readState()));
  }

  function reportTap(): void {
    const link = store.getState().unreportedLink;
    if (link === null || tapListeners.size === 0) return;
    store.setState({ unreportedLink: null });
    for (const listener of tapListeners) listener(link);
  }

  return {
    getPermission: async () => readState().permission,
    async requestPermission() {
      updateState(({ permission, promptAnswer }) => ({
        permission: permission === "undetermined" ? promptAnswer : permission,
      }));
      return readState().permission;
    },
    hasExactAlarmPermission: async () => readState().hasExactAlarmPermission,
    async requestExactAlarmPermission() {
      store.setState({ hasExactAlarmPermission: true });
      return true;
    },
    async present(notification) {
      readState();
      presentAt(notification, clock.getTimeMs());
    },
    async schedule(notification) {
      const nowMs = clock.getTimeMs();
      const dueMs = getDueMs(notification.trigger, nowMs);
      if (dueMs <= nowMs) {
        throw new Error(`trigger.timeMs of "${notification.id}" is past`);
      }
      const others = excludeId(readState().scheduled, notification.id);
      if (others.length >= IOS_PENDING_LIMIT) {
        throw new Error(`Over ${IOS_PENDING_LIMIT} scheduled notifications`);
      }
      store.setState({ scheduled: [...others, { ...notification, dueMs }] });
    },
    listScheduledIds: async () => readState().scheduled.map(({ id }) => id),
    cancel: async (id) =>
      updateState(({ scheduled }) => ({ scheduled: excludeId(scheduled, id) })),
    dismissAll: async () => updateState(() => ({ presented: [] })),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      reportTap();
      return () => void tapListeners.delete(listener);
    },
    setPermission: (permission, promptAnswer = "granted") =>
      updateState(() => ({ permission, promptAnswer })),
    setExactAlarmPermission: (hasExactAlarmPermission) =>
      store.setState({ hasExactAlarmPermission }),
    listScheduled: () => readState().scheduled,
    listPresented: () => readState().presented,
    tap(id) {
      const { presented } = readState();
      const notification = presented.find((item) => item.id === id);
      if (!notification) throw new Error(`No presented notification "${id}"`);
      store.setState({
        presented: excludeId(presented, id),
        unreportedLink: notification.link,
      });
      reportTap();
    },
    dropSchedule: () => updateState(() => ({ scheduled: [] })),
  };
}
