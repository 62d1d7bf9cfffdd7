import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  LocalNotification,
  LocalNotifications,
  NotificationChannel,
  NotificationPermission,
  NotificationTrigger,
} from "../local-notifications";

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 reports "denied" before the first prompt, and `granted` with
  // "denied" when the app's notifications are switched off.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

function convertTrigger(
  trigger: NotificationTrigger,
  channelId: string,
): Notifications.NotificationTriggerInput {
  if (trigger.type === "date") {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: trigger.timeMs,
      delivery: "alarmClock",
      channelId,
    };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
    // expo-notifications numbers Sunday as 1.
    weekday: trigger.weekday + 1,
    hour: trigger.hour,
    minute: trigger.minute,
    channelId,
  };
}

async function createChannel({ id, name }: NotificationChannel): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { id, title, body, link, channel }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: link === null ? {} : { link } },
    trigger,
  });
}

export const nativeLocalNotifications: LocalNotifications = {
  getPermission: async () =>
    convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission(channel) {
    await createChannel(channel);
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  hasExactAlarmPermission: async () =>
    (await Notifications.getExactAlarmPermissionsAsync()).granted,
  requestExactAlarmPermission: async () =>
    (await Notifications.requestExactAlarmPermissionsAsync()).granted,
  present: (notification) =>
    submitNotification(notification, { channelId: notification.channel.id }),
  schedule: (notification) =>
    submitNotification(
      notification,
      convertTrigger(notification.trigger, notification.channel.id),
    ),
  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const link = response.notification.request.content.data?.link;
      if (typeof link === "string") listener(link);
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) reportTap(earlierResponse);
    return () => subscription.remove();
  },
};
