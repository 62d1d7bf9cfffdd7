import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { enterText } from "@/test/support/controls";
import { saveLectures } from "@/test/support/downloads";
import {
  ANATOMY_ID,
  askQuestion,
  enrol,
  postReply,
  REPLY_BODY,
} from "@/test/support/questions";
import {
  createAccount,
  launchApp,
  server,
  type TestApp,
} from "@/test/support/screens";
import type { Account } from "@/test/support/server/account";
import { createSoftwareAuthenticator } from "@/test/support/software-authenticator";
import { bookSession } from "@/test/support/therapy";

const LECTURE_ID = `${ANATOMY_ID}-02`;
const OFFER_TITLE = "Sign in faster next time";

/** A sheet's button follows the row of the same name that opened it. */
async function pressLastButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", {
    name,
    disabled: false,
  });
  await fireEvent.press(buttons.at(-1)!);
}

async function signInWithCode(email: string) {
  await enterText("E-mail", email);
  await pressLastButton("Send code");
  const codeField = await screen.findByLabelText("Sign-in code");
  await fireEvent.changeText(codeField, await server.readSignInCode(email));
}

async function signOut({ services }: TestApp) {
  await act(() => services.session.signOut());
}

async function getDeletionRequestTime({ api }: Account) {
  return (await readData(api.GET("/me"))).deletionRequestedAt;
}

function launchWithAuthenticator(options: Parameters<typeof launchApp>[0]) {
  return launchApp({
    ...options,
    prepare({ adapters }) {
      adapters.passkeys = createSoftwareAuthenticator();
    },
  });
}

async function launchWithPasskey() {
  const app = await launchWithAuthenticator({ path: "/account/security" });
  await pressLastButton("Add a passkey");
  await screen.findByText(/^Added /);
  return app;
}

it("acceptance 12: a confirmed deletion request signs out, removes downloads and sets deletionRequestedAt", async () => {
  const account = await createAccount();
  await enrol(account);
  const app = await launchApp({ as: account, path: "/profile" });
  await saveLectures(app.services, LECTURE_ID);

  await pressLastButton("Request data deletion");
  await pressLastButton("Request deletion");
  await screen.findByText(/the courses you purchased are lost/);
  await pressLastButton("Delete my data");

  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await app.adapters.downloadFiles.listPaths()).toEqual([]),
  );
  expect(await getDeletionRequestTime(account)).not.toBeNull();
});

describe("deletion", () => {
  it("becomes possible once the blocking booking is cancelled", async () => {
    const account = await createAccount();
    await bookSession(account);
    await launchApp({ as: account, path: "/account/deletion" });
    await screen.findByText("Cancel your upcoming sessions first");
    const submitButton = { name: "Request deletion" };
    expect(screen.getByRole("button", submitButton)).toBeDisabled();

    await pressLastButton("Cancel booking");
    await pressLastButton("Yes, cancel booking");

    await screen.findByText("Purchased courses are lost");
    expect(screen.getByRole("button", submitButton)).toBeEnabled();
  });

  it("shows a booking that was made after the page loaded", async () => {
    const app = await launchApp({ path: "/account/deletion" });
    await pressLastButton("Request deletion");
    await bookSession(app.account);

    await pressLastButton("Delete my data");

    expect(
      await screen.findByText("Cancel your upcoming sessions first"),
    ).toBeOnTheScreen();
  });

  it("stays signed in and explains a failed request", async () => {
    const app = await launchApp({ path: "/account/deletion" });
    app.requests.abort("DELETE /me");

    await pressLastButton("Request deletion");
    await pressLastButton("Delete my data");

    expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
    expect(app.services.session.store.getState().status).toBe("signedIn");
  });

  it("can be withdrawn after signing in again", async () => {
    const account = await createAccount();
    await account.api.DELETE("/me");
    await launchApp({ as: "signedOut" });

    await signInWithCode(account.email);
    await pressLastButton("Keep my account");

    await screen.findByRole("tab", { name: "Home" });
    expect(await getDeletionRequestTime(account)).toBeNull();
  });

  it("stands when the withdrawal is declined", async () => {
    const account = await createAccount();
    await account.api.DELETE("/me");
    await launchApp({ as: "signedOut" });

    await signInWithCode(account.email);
    await pressLastButton("Continue with deletion");

    await screen.findByLabelText("E-mail");
    expect(await getDeletionRequestTime(account)).not.toBeNull();
  });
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
  await app.goOffline();
  await act(() =>
    app.services.session.store.getState().account!.progress.record({
      lectureId: LECTURE_ID,
      courseId: ANATOMY_ID,
      durationSec: 192,
      positionSec: 60,
      addedWatchedSec: 60,
    }),
  );
  await pressLastButton("Sign out");
  await pressLastButton("Sign out");
  await pressLastButton("Sign out and lose them");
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

describe("passkey", () => {
  it("is offered once after a code sign-in", async () => {
    const { email } = await createAccount();
    const app = await launchWithAuthenticator({ as: "signedOut" });
    await signInWithCode(email);
    await screen.findByText(OFFER_TITLE);

    await pressLastButton("Not now");
    await app.relaunch();

    await screen.findByRole("tab", { name: "Home" });
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it("signs in without an address", async () => {
    const app = await launchWithPasskey();
    await signOut(app);

    await pressLastButton("Sign in with a passkey");

    expect(await screen.findByText(/Sara/)).toBeOnTheScreen();
  });

  it("is refused with an explanation after its removal", async () => {
    const app = await launchWithPasskey();
    await pressLastButton("Remove, Preview");
    await pressLastButton("Remove passkey");
    await waitFor(() =>
      expect(screen.queryByText(/^Added /)).not.toBeOnTheScreen(),
    );
    await signOut(app);

    await pressLastButton("Sign in with a passkey");

    expect(await screen.findByText(/passkey was removed/)).toBeOnTheScreen();
  });

  it("cannot be added on a device without an authenticator", async () => {
    await launchApp({ path: "/account/security" });

    expect(
      await screen.findByText("Passkeys aren’t available here"),
    ).toBeOnTheScreen();
  });
});

it("signs another device out", async () => {
  const account = await createAccount();
  const { refreshToken } = await account.createSession();
  await launchApp({ as: account, path: "/account/security" });

  await pressLastButton(/^Sign out, /);
  await pressLastButton("Sign out device");

  await waitFor(() =>
    expect(screen.queryByText(/^Active /)).not.toBeOnTheScreen(),
  );
  const body = { refreshToken };
  const { response } = await account.api.POST("/auth/refresh", { body });
  expect(response.status).toBe(401);
});

describe("export", () => {
  it("shares one JSON file with the account's data", async () => {
    const app = await launchApp({ path: "/profile" });

    await pressLastButton("Export my data");

    const { fileSharing } = app.adapters;
    await waitFor(() => expect(fileSharing.listShared()).toHaveLength(1));
    const [{ fileName, content }] = fileSharing.listShared();
    expect(fileName).toMatch(/^mudarraj-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(content).profile.email).toBe(app.account.email);
  });

  it("explains a failure", async () => {
    const app = await launchApp({ path: "/profile" });
    app.requests.abort("GET /me/export");

    await pressLastButton("Export my data");

    expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
  });
});

describe("unknown link", () => {
  it("leads to Home", async () => {
    await launchApp({ path: "/no/such/page" });

    await pressLastButton("Go to Home");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  it("leads to sign-in when signed out", async () => {
    await launchApp({ as: "signedOut", path: "/no/such/page" });

    await pressLastButton("Go to Home");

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
    await pressLastButton("Passkeys and devices");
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

    await pressLastButton("Retry");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});
