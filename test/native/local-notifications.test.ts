import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { nativeLocalNotifications } from "@/lib/device/native/local-notifications";

// The package throws at import under the Android preset.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date", WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOTIFICATION = {
  id: "id",
  title: "Title",
  body: "Body",
  link: "/focus",
  channel: { id: "timer", name: "Timer" },
};
const native = jest.mocked(Notifications);

function getScheduledTrigger() {
  return native.scheduleNotificationAsync.mock.calls[0][0].trigger;
}

beforeEach(() => jest.clearAllMocks());

it("numbers Sunday as 1 in a weekly trigger", async () => {
  await nativeLocalNotifications.schedule({
    ...NOTIFICATION,
    trigger: { type: "weekly", weekday: 0, hour: 18, minute: 30 },
  });

  expect(getScheduledTrigger()).toMatchObject({ type: "weekly", weekday: 1 });
});

it("asks for an alarm clock in a date trigger", async () => {
  await nativeLocalNotifications.schedule({
    ...NOTIFICATION,
    trigger: { type: "date", timeMs: 1000 },
  });

  expect(getScheduledTrigger()).toEqual({
    type: "date",
    date: 1000,
    delivery: "alarmClock",
    channelId: "timer",
  });
});

it("creates a channel on Android only", async () => {
  await nativeLocalNotifications.present(NOTIFICATION);

  expect(native.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

it.each([
  ["granted", { status: "granted", granted: true, canAskAgain: true }],
  ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", { status: "denied", granted: false, canAskAgain: false }],
  ["denied", { status: "denied", granted: true, canAskAgain: true }],
])("reports %s for the response %j", async (expected, response) => {
  native.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await nativeLocalNotifications.getPermission()).toBe(expected);
});

it("reports and clears the tap that launched the app", () => {
  const data: Record<string, unknown> = { link: "/focus" };
  native.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse);
  const listener = jest.fn();

  nativeLocalNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["/focus"]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
