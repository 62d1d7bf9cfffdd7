import type { Unsubscribe } from "./subscription";

/** "undetermined": the system can still prompt. "denied": only its settings can grant it. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

/** An Android channel, created on first use. iOS has none. */
export interface NotificationChannel {
  id: string;
  /** Translated; the system's settings show it. */
  name: string;
}

export interface LocalNotification {
  /** A notification replaces a scheduled or presented one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  link: string | null;
  channel: NotificationChannel;
}

export type NotificationTrigger =
  /** Once, with an exact alarm where permitted. `timeMs` is device time, in the future. */
  | { type: "date"; timeMs: number }
  /** In local time. `weekday` is 0 for Sunday to 6 for Saturday. */
  | { type: "weekly"; weekday: number; hour: number; minute: number };

export interface ScheduledNotification extends LocalNotification {
  trigger: NotificationTrigger;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** Android prompts only an app that has a channel, so this creates `channel`. */
  requestPermission(
    channel: NotificationChannel,
  ): Promise<NotificationPermission>;
  /** Always true on iOS. Without it, Android may delay a scheduled notification. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Opens Android's settings, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<boolean>;
  /** Shows it now, also in the foreground. Without permission nothing appears. */
  present(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, including one that came before the subscription, as at launch. */
  subscribeToTaps(listener: (link: string) => void): Unsubscribe;
}
