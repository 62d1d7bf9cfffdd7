import { readData } from "@/lib/api/client";
import { getLocalDate } from "@/lib/calendar/local-date";
import { DEFAULT_SETTINGS, SETTINGS_ID } from "@/lib/focus/settings";
import { computeStreak } from "@/lib/focus/statistics";
import {
  createHistorySessions,
  uploadSessions,
} from "@/test/support/focus/sessions";
import { createAccount } from "@/test/support/jest/server";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

const MINUTE_MS = 60_000;
const REMINDER = { timeOfDay: "18:30", weekdays: [2, 7], enabled: true };

/** The fake answers within microtasks, so one turn of the event loop completes a reconciliation. */
function flushScheduling() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function advanceMinutes(device: TestDevice, minutes: number) {
  await flushScheduling();
  device.adapters.clock.advance(minutes * MINUTE_MS);
  await flushScheduling();
}

async function listScheduled(device: TestDevice) {
  await flushScheduling();
  return device.adapters.localNotifications.listScheduled();
}

function listAlertTitles(device: TestDevice) {
  return device.adapters.localNotifications
    .listPresented()
    .map(({ title }) => title);
}

function listSessions(device: TestDevice) {
  return Object.values(
    device.account.focus.history.store.getState().sessionsById,
  );
}

async function launchOffline() {
  const device = await launchServices();
  await device.requests.waitUntilIdle();
  device.goOffline();
  return device;
}

describe("timer", () => {
  it("does not tick again when it is refreshed after a stop", async () => {
    const device = await launchOffline();
    const { focus } = device.account;
    focus.timer.startFocus();
    device.services.stop();
    const startTimer = jest.spyOn(device.adapters.clock, "startTimer");

    await focus.refresh();

    expect(startTimer).not.toHaveBeenCalled();
  });

  it("alerts once at minute 30 and records 25 minutes after a 5-minute pause", async () => {
    const device = await launchOffline();
    const { timer } = device.account.focus;

    timer.startFocus();
    await advanceMinutes(device, 22);
    timer.dispatch({ type: "pause" });
    await advanceMinutes(device, 5);
    timer.dispatch({ type: "resume" });
    await advanceMinutes(device, 2);
    expect(listAlertTitles(device)).toEqual([]);
    await advanceMinutes(device, 1);

    expect(listAlertTitles(device)).toEqual(["Focus complete"]);
    expect(listSessions(device)).toMatchObject([
      { durationSec: 1500, completed: true },
    ]);
  });

  it("alerts at each phase end while the app is closed", async () => {
    const device = await launchOffline();
    device.account.focus.timer.startFocus();
    await flushScheduling();

    device.services.stop();
    await advanceMinutes(device, 30);

    expect(listAlertTitles(device)).toEqual([
      "Focus complete",
      "Break is over",
    ]);
  });

  it("records the focus that ended after a force-quit, with its course", async () => {
    const device = await launchOffline();
    const { timer } = device.account.focus;
    timer.dispatch({ type: "selectCourse", courseId: "physiology" });
    timer.startFocus();

    device.services.stop();
    await advanceMinutes(device, 180);
    await device.relaunch();

    expect(listSessions(device)).toMatchObject([
      { courseId: "physiology", durationSec: 1500 },
    ]);
  });

  it("cancels its alerts on stop", async () => {
    const device = await launchOffline();
    device.account.focus.timer.startFocus();
    await flushScheduling();

    device.account.focus.timer.dispatch({ type: "stop" });

    expect(await listScheduled(device)).toEqual([]);
  });

  it("leaves an alert to the system when its phase ends in the foreground", async () => {
    const device = await launchOffline();
    device.account.focus.timer.startFocus();
    await flushScheduling();
    const listIds = jest.spyOn(
      device.adapters.localNotifications,
      "listScheduledIds",
    );

    await advanceMinutes(device, 25);

    expect(listIds).not.toHaveBeenCalled();
  });

  it("writes nothing to storage as seconds pass", async () => {
    const device = await launchOffline();
    device.account.focus.timer.startFocus();
    const setItem = jest.spyOn(device.account.storage, "setItem");

    await advanceMinutes(device, 1);

    expect(setItem).not.toHaveBeenCalledWith("focusTimer", expect.anything());
  });
});

describe("reminders", () => {
  it("keeps two notifications through three launches and a dropped schedule", async () => {
    const device = await launchOffline();
    device.account.focus.reminders.save(REMINDER);
    const counts: number[] = [];

    for (const dropsSchedule of [false, false, false, true]) {
      if (dropsSchedule) device.adapters.localNotifications.dropSchedule();
      await device.relaunch();
      counts.push((await listScheduled(device)).length);
    }

    expect(counts).toEqual([2, 2, 2, 2]);
  });

  it("alerts on each chosen weekday at the chosen time", async () => {
    const device = await launchOffline();
    device.account.focus.reminders.save(REMINDER);

    await advanceMinutes(device, 7 * 24 * 60);

    const times = device.adapters.localNotifications
      .listPresented()
      .map(({ presentedAtMs }) => new Date(presentedAtMs))
      .map((date) => [date.getDay(), date.getHours(), date.getMinutes()]);
    expect(times.sort()).toEqual([
      [0, 18, 30],
      [2, 18, 30],
    ]);
  });

  it("cancels the notifications of a disabled reminder", async () => {
    const device = await launchOffline();
    const reminder = device.account.focus.reminders.save(REMINDER);
    await flushScheduling();

    device.account.focus.reminders.save({ ...reminder, enabled: false });

    expect(await listScheduled(device)).toEqual([]);
  });

  it("follows a change of language", async () => {
    const device = await launchOffline();
    device.account.focus.reminders.save({ ...REMINDER, weekdays: [7] });
    await flushScheduling();

    device.services.preferences.setState({ language: "ar" });

    expect(await listScheduled(device)).toMatchObject([
      { title: "حان وقت المذاكرة" },
    ]);
  });

  it("schedules on return from granting the permission in Settings", async () => {
    const device = await launchOffline();
    const { appState, localNotifications } = device.adapters;
    localNotifications.setPermission("denied");
    device.account.focus.reminders.save(REMINDER);
    await flushScheduling();

    appState.setActive(false);
    localNotifications.setPermission("granted");
    appState.setActive(true);

    expect(await listScheduled(device)).toHaveLength(2);
  });

  it("leaves room for the timer within the 64 notifications of iOS", async () => {
    const device = await launchOffline();
    for (let hour = 10; hour < 22; hour += 1) {
      device.account.focus.reminders.save({
        timeOfDay: `${hour}:00`,
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        enabled: true,
      });
    }

    device.account.focus.timer.startFocus();

    expect(await listScheduled(device)).toHaveLength(8 * 7 + 2);
  });
});

describe("sign-out", () => {
  async function launchWithAlerts() {
    const device = await launchServices();
    device.account.focus.reminders.save(REMINDER);
    device.account.focus.timer.startFocus();
    await device.account.sync();
    expect(await listScheduled(device)).toHaveLength(4);
    return device;
  }

  it("cancels every scheduled notification", async () => {
    const device = await launchWithAlerts();

    await device.services.session.signOut();

    expect(await listScheduled(device)).toEqual([]);
  });

  it("cancels them when the server ends the session", async () => {
    const device = await launchWithAlerts();
    const { account } = device;
    await account.api.POST("/auth/sign-out");

    await account.sync();

    expect(await listScheduled(device)).toEqual([]);
  });
});

describe("sync", () => {
  it("brings offline history, settings and reminders to a second device", async () => {
    const first = await launchOffline();
    const { reminders, settings, timer } = first.account.focus;
    settings.save({ ...DEFAULT_SETTINGS, id: SETTINGS_ID, focusMin: 50 });
    reminders.save(REMINDER);
    timer.startFocus();
    await advanceMinutes(first, 50);
    first.goOnline();
    await first.account.sync();

    const second = await launchServices(first.user);

    expect(second.account.focus.settings.get(SETTINGS_ID)?.focusMin).toBe(50);
    expect(listSessions(second)).toMatchObject([{ durationSec: 3000 }]);
    expect(await listScheduled(second)).toHaveLength(2);
  });

  it("uploads breaks as well as focus sessions", async () => {
    const device = await launchOffline();
    device.account.focus.timer.startFocus();
    await advanceMinutes(device, 30);

    device.goOnline();
    await device.account.sync();

    const { items } = await readData(device.user.api.GET("/focus/sessions"));
    expect(items.map(({ phase }) => phase)).toEqual(["focus", "short"]);
  });

  it("restores a streak that spans several pages", async () => {
    const user = await createAccount();
    const today = getLocalDate(Date.now());
    await uploadSessions(user, createHistorySessions(today, 450, 450));

    const { account } = await launchServices(user);

    expect(computeStreak(account.focus.history.store.getState(), today)).toBe(
      450,
    );
  });
});
