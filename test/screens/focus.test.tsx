import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { Text } from "@/components/ui/text";
import { readData } from "@/lib/api/client";
import { getLocalDate, shiftDate } from "@/lib/calendar/local-date";
import { pressButton, pressControl } from "@/test/support/controls";
import { enrolInCourses } from "@/test/support/courses";
import { createSession, uploadSessions } from "@/test/support/focus/sessions";
import { createAccount, launchApp, type TestApp } from "@/test/support/screens";

// Records which texts render.
jest.mock("@/components/ui/text", () => {
  const actual = jest.requireActual("@/components/ui/text");
  return { ...actual, Text: jest.fn(actual.Text) };
});
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));

const REMINDERS_PATH = "/focus?tab=reminders";

async function enterFocusLength(text: string) {
  await pressButton(/Cycles/);
  await fireEvent.changeText(screen.getByDisplayValue("25"), text);
  await pressButton("Save");
}

function waitForScheduledCount(app: TestApp, count: number) {
  return waitFor(() =>
    expect(app.adapters.localNotifications.listScheduled()).toHaveLength(count),
  );
}

async function startTrial(app: TestApp) {
  await pressButton("Try a 1-minute focus");
  await waitForScheduledCount(app, 2);
}

it("acceptance 7: alerts after a 1-minute focus in the background and counts it today", async () => {
  const app = await launchApp({ path: "/focus" });
  await startTrial(app);

  await app.setForeground(false);
  await app.advanceClock(60);
  expect(app.adapters.localNotifications.listPresented()).toMatchObject([
    { title: "Focus complete" },
  ]);

  await app.setForeground(true);
  await pressControl("tab", "Stats");
  expect(await screen.findByText("Today · 1 session")).toBeOnTheScreen();
});

it("acceptance 8: refuses a focus of 120 minutes", async () => {
  await launchApp({ path: "/focus" });

  await enterFocusLength("120");

  expect(await screen.findByText("5–90 minutes")).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("25:00");
});

describe("timer", () => {
  it("uses a saved focus length", async () => {
    await launchApp({ path: "/focus" });

    await enterFocusLength("50");

    expect(await screen.findByText("50:00")).toBeOnTheScreen();
  });

  it("renders only the countdown as time passes", async () => {
    const app = await launchApp({ path: "/focus" });
    await pressButton("Start");
    await waitForScheduledCount(app, 2);
    await app.advanceClock(1);
    jest.mocked(Text).mockClear();

    await app.advanceClock(5);

    const roles = jest.mocked(Text).mock.calls.map(([props]) => props.role);
    expect(new Set(roles)).toEqual(new Set(["timer"]));
  });

  it("credits the linked course with a focus that was stopped early", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "physiology");
    const app = await launchApp({ as: account, path: "/focus" });
    await pressButton("Link a course");
    await pressControl("radio", "Physiology");
    await pressButton("Start");
    await app.advanceClock(120);

    await pressButton("Stop");
    await pressButton("Stop focus");
    await pressControl("tab", "Stats");

    expect(await screen.findByText("Ended early")).toBeOnTheScreen();
    expect(screen.getAllByText("Physiology")).toHaveLength(2);
  });

  it("shows on Home after a force-quit", async () => {
    const app = await launchApp({ path: "/focus" });
    await pressButton("Start");
    await pressButton("Pause");

    await app.relaunch("/");

    expect(await screen.findByText("Focus · Paused")).toBeOnTheScreen();
  });

  it("opens from an alert that was tapped while the app was closed", async () => {
    const app = await launchApp({ path: "/focus" });
    await startTrial(app);
    await app.quit();
    await app.advanceClock(60);

    app.adapters.localNotifications.tap("focus.timer.focus");
    await app.relaunch("/");

    expect(
      await screen.findByRole("button", { name: "Skip the break" }),
    ).toBeOnTheScreen();
  });
});

describe("permissions", () => {
  it("asks at the first start and then schedules the alerts", async () => {
    const app = await launchApp({
      path: "/focus",
      prepare: ({ adapters }) =>
        adapters.localNotifications.setPermission("undetermined"),
    });

    await pressButton("Start");

    await waitForScheduledCount(app, 2);
  });

  it("links to Settings and keeps the timer working when denied", async () => {
    const app = await launchApp({
      path: "/focus",
      prepare: ({ adapters }) =>
        adapters.localNotifications.setPermission("denied"),
    });

    await pressButton("Open Settings");
    await pressButton("Try a 1-minute focus");
    await app.advanceClock(60);

    expect(openSettings).toHaveBeenCalled();
    expect(
      screen.getByRole("button", { name: "Skip the break" }),
    ).toBeOnTheScreen();
  });

  it("offers exact alarms until they are allowed", async () => {
    await launchApp({
      path: "/focus",
      prepare: ({ adapters }) =>
        adapters.localNotifications.setExactAlarmPermission(false),
    });
    await pressButton("Start");

    await pressButton("Allow alarms");

    await waitFor(() =>
      expect(screen.queryByText("Alerts may be late")).toBeNull(),
    );
  });
});

describe("statistics", () => {
  async function launchWithHistory(path: string) {
    const account = await createAccount();
    const today = getLocalDate(Date.now());
    await uploadSessions(account, [
      createSession(shiftDate(today, -1)),
      ...[0, 1, 2].map((index) => createSession(today, index)),
    ]);
    return launchApp({ as: account, path });
  }

  it("shows today's total, sessions and streak on Home", async () => {
    await launchWithHistory("/");

    expect(await screen.findByText("1 h 15 min of focus")).toBeOnTheScreen();
    expect(screen.getByText("3 sessions · 2-day streak")).toBeOnTheScreen();
  });

  it("describes each bar in text", async () => {
    const app = await launchWithHistory("/focus?tab=stats");

    const name = `${app.format.weekdayDate(Date.now())}, 1 h 15 min, 3 sessions`;
    expect(await screen.findByRole("checkbox", { name })).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  it("stores a time entered as ١٨:٣٠ as 18:30", async () => {
    const app = await launchApp({ path: REMINDERS_PATH, language: "ar" });
    await pressButton("إضافة تذكير");

    await fireEvent.changeText(screen.getByLabelText("الوقت"), "١٨:٣٠");
    await pressButton("حفظ");

    await waitFor(async () => {
      const { items } = await readData(app.account.api.GET("/focus/reminders"));
      expect(items).toMatchObject([{ timeOfDay: "18:30" }]);
    });
  });

  it("requires a weekday", async () => {
    const app = await launchApp({ path: REMINDERS_PATH });
    await pressButton("Add a reminder");

    for (const weekday of app.format.weekdays) {
      await pressControl("checkbox", app.format.weekday(weekday, "short"));
    }
    await pressButton("Save");

    expect(
      await screen.findByText("Choose at least one day"),
    ).toBeOnTheScreen();
  });

  it("cancels the notifications of a deleted reminder", async () => {
    const app = await launchApp({ path: REMINDERS_PATH });
    await pressButton("Add a reminder");
    await pressButton("Save");
    await waitForScheduledCount(app, 7);

    await pressButton("Edit reminder: 6:00 PM, Every day");
    await pressButton("Delete reminder");
    await pressButton("Delete");

    await waitForScheduledCount(app, 0);
  });
});
