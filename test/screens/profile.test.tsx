import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { enterText, pressButton } from "@/test/support/controls";
import {
  ANATOMY_ID,
  askQuestion,
  postReply,
  REPLY_BODY,
} from "@/test/support/questions";
import { createAccount, launchApp, type TestApp } from "@/test/support/screens";
import { signInWithCode } from "@/test/support/sign-in";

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
      lectureId: `${ANATOMY_ID}-02`,
      positionSec: 60,
      durationSec: 192,
      courseId: ANATOMY_ID,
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

it("stays on the form when the profile is not saved", async () => {
  const app = await launchApp({ path: "/edit-profile" });
  app.requests.abort("PATCH /me");
  await enterText("Your name", "Sara Odeh");

  await pressButton("Save");

  await screen.findByText(/couldn’t reach/);
  expect(screen.getByDisplayValue("Sara Odeh")).toBeOnTheScreen();
});

describe("leaving an unsaved profile", () => {
  async function editName() {
    const app = await launchApp({ path: "/profile" });
    await pressButton("Edit profile");
    await enterText("Your name", "Sara Odeh");
    return app;
  }

  it("keeps the input when the user goes on editing", async () => {
    await editName();

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Sara Odeh")).toBeOnTheScreen();
  });

  it("returns to Profile once the changes are discarded", async () => {
    await editName();

    await pressButton("Back");
    await pressButton("Discard changes");

    expect(
      await screen.findByRole("heading", { name: "Sara Haddad" }),
    ).toBeOnTheScreen();
  });

  it("does not block the end of the session", async () => {
    const app = await editName();

    await act(() => app.services.session.signOut());

    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  });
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

  it("shows and uploads nothing of the previous account, and raises none of its alerts", async () => {
    const [first, second, staff] = await Promise.all([
      createAccount(),
      createAccount({ displayName: "Omar Saleh" }),
      createAccount({ demo: "staff" }),
    ]);
    const [firstQuestion, secondQuestion] = [
      await askQuestion(first),
      await askQuestion(second),
    ];
    const app = await launchApp({ as: first, path: "/profile" });
    await queueOfflineProgress(app);
    await confirmSignOut();
    await pressButton("Sign out and lose them");
    await screen.findByLabelText("E-mail");
    await app.goOnline();

    await signInWithCode(second.email);
    await screen.findByText(/Omar/);
    await app.requests.waitUntilIdle();
    await postReply(staff, firstQuestion.id, "A reply to the first account");
    await postReply(staff, secondQuestion.id);

    // Alerts arrive in order, so the second reply's alert shows that the first raised none.
    await waitFor(() =>
      expect(app.adapters.localNotifications.listPresented()).toMatchObject([
        { body: REPLY_BODY },
      ]),
    );
    expect(screen.queryByText("Continue watching")).not.toBeOnTheScreen();
    expect((await readData(second.api.GET("/progress"))).items).toEqual([]);
  });
});
