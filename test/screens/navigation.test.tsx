import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/support/controls";
import { createAccount, launchApp } from "@/test/support/screens";

const STUDENT_TABS = ["Home", "Browse", "My Learning", "Focus"];

async function findTabLabels() {
  const tabs = await screen.findAllByRole("tab");
  return tabs.map(
    (tab) => tab.props["aria-label"] ?? tab.props.accessibilityLabel,
  );
}

function findSelectedTab(name: string) {
  return screen.findByRole("tab", { name, selected: true });
}

it.each([
  ["student", [...STUDENT_TABS, "Profile"]],
  ["staff", [...STUDENT_TABS, "Inbox", "Profile"]],
  ["therapist", [...STUDENT_TABS, "Schedule", "Profile"]],
] as const)("shows the tabs of the %s role", async (role, expectedLabels) => {
  await launchApp({ as: role });

  expect(await findTabLabels()).toEqual(expectedLabels);
});

it("selects a pressed tab", async () => {
  await launchApp();

  await pressControl("tab", "Focus");

  expect(await findSelectedTab("Focus")).toBeOnTheScreen();
});

it("sends a student who opens the inbox's link to Home", async () => {
  await launchApp({ path: "/inbox" });

  expect(await findSelectedTab("Home")).toBeOnTheScreen();
});

it("opens a link at an offline launch with an expired token", async () => {
  const app = await launchApp();
  await app.goOffline();
  await app.advanceClock(16 * 60);

  await app.relaunch("/learning");

  expect(await findSelectedTab("My Learning")).toBeOnTheScreen();
});

it("keeps an account without a name out of the tabs until it has one", async () => {
  const app = await launchApp({
    as: await createAccount({ displayName: null }),
  });
  await screen.findByText(app.t("auth:setup.title"));
  expect(screen.queryAllByRole("tab")).toEqual([]);

  await app.services.session.store
    .getState()
    .account?.profile.update({ displayName: "Sara" });

  expect(await findSelectedTab("Home")).toBeOnTheScreen();
});

it("returns from a page to sign-in when the device is revoked", async () => {
  const app = await launchApp({ path: "/edit-profile" });
  await app.requests.waitUntilIdle();
  await app.services.session.store
    .getState()
    .account?.api.POST("/auth/sign-out");

  await app.setForeground(false);
  await app.setForeground(true);

  expect(await screen.findByText(app.t("auth:signIn.title"))).toBeOnTheScreen();
});

it("opens Home for the next account after a sign-out on another tab", async () => {
  const app = await launchApp({ path: "/profile" });
  await findSelectedTab("Profile");
  await app.services.session.signOut();
  await waitFor(() => expect(screen.queryAllByRole("tab")).toEqual([]));

  await app.services.session.signIn(
    await (await createAccount()).createSession(),
  );

  expect(await findSelectedTab("Home")).toBeOnTheScreen();
});

describe("unknown link", () => {
  it("leads to Home", async () => {
    await launchApp({ path: "/no/such/page" });

    await pressButton("Go to Home");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  it("leads to sign-in when signed out", async () => {
    await launchApp({ as: "signedOut", path: "/no/such/page" });

    await pressButton("Go to Home");

    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  });
});

describe("error boundary", () => {
  async function launchAndCrashScreen() {
    jest.spyOn(console, "error").mockImplementation();
    const app = await launchApp({ path: "/profile" });
    const report = jest.spyOn(app.adapters.errorReporter, "report");
    const { queryClient } = app.services.session.store.getState().account!;
    app.requests.abort("GET /me/devices");
    queryClient.setQueryData(["account", "devices"], "not a list");
    await pressButton("Passkeys and devices");
    await screen.findByText("Something went wrong");
    return report;
  }

  it("reports the error", async () => {
    expect(await launchAndCrashScreen()).toHaveBeenCalledWith(
      expect.any(TypeError),
    );
  });

  it("leaves the screen that failed", async () => {
    await launchAndCrashScreen();

    await pressButton("Retry");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});
