import { act, fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton } from "@/test/support/controls";
import { launchApp, type TestApp } from "@/test/support/screens";

async function chooseOption(rowName: RegExp, optionName: string) {
  await fireEvent.press(await screen.findByRole("button", { name: rowName }));
  await fireEvent.press(screen.getByRole("radio", { name: optionName }));
}

async function confirmSignOut() {
  await pressButton("Sign out");
  await fireEvent.press(screen.getAllByRole("button", { name: "Sign out" })[1]);
}

async function queueOfflineProgress(app: TestApp) {
  await app.goOffline();
  const { progress } = app.services.session.store.getState().account!;
  await act(() =>
    progress.record({
      lectureId: "lecture",
      positionSec: 60,
      durationSec: 600,
      courseId: "course",
      addedWatchedSec: 60,
    }),
  );
}

it("changes the language without a restart", async () => {
  await launchApp({ path: "/profile" });

  await chooseOption(/^Language/, "العربية");

  expect(
    await screen.findByRole("button", { name: "تسجيل الخروج" }),
  ).toBeOnTheScreen();
});

it("keeps the digit setting across launches", async () => {
  const app = await launchApp({ path: "/profile", language: "ar" });

  await chooseOption(/^الأرقام/, "123");
  await app.relaunch("/profile");

  expect(
    await screen.findByRole("button", { name: /^الأرقام/ }),
  ).toHaveTextContent(/123/);
});

it("shows the chosen appearance in Profile", async () => {
  await launchApp({ path: "/profile" });

  await pressButton(/^Appearance/);
  await fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));
  await fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(
    await screen.findByRole("button", { name: "Appearance, Dark" }),
  ).toBeOnTheScreen();
});

it("shows an edited name in the header", async () => {
  await launchApp({ path: "/profile" });

  await pressButton("Edit profile");
  await enterText("Your name", "Sara Odeh");
  await fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(
    await screen.findByRole("heading", { name: "Sara Odeh" }),
  ).toBeOnTheScreen();
});

describe("sign-out", () => {
  it("returns to sign-in after a confirmation", async () => {
    await launchApp({ path: "/profile" });

    await confirmSignOut();

    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  });

  it("stays signed in and warns while changes are unsynced", async () => {
    const app = await launchApp({ path: "/profile" });
    await queueOfflineProgress(app);

    await confirmSignOut();

    expect(
      await screen.findByText("Some changes haven’t synced"),
    ).toBeOnTheScreen();
    expect(app.services.session.store.getState().status).toBe("signedIn");
  });

  it("signs out once the user accepts the loss", async () => {
    await queueOfflineProgress(await launchApp({ path: "/profile" }));

    await confirmSignOut();
    await pressButton("Sign out and lose them");

    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  });
});
