import { screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { pressButton } from "@/test/support/controls";
import { saveLectures } from "@/test/support/downloads";
import { ANATOMY_ID, enrol } from "@/test/support/questions";
import { createAccount, launchApp } from "@/test/support/screens";
import type { Account } from "@/test/support/server/account";
import { signInWithCode } from "@/test/support/sign-in";
import { bookSession } from "@/test/support/therapy";

const LECTURE_ID = `${ANATOMY_ID}-02`;

async function getDeletionRequestTime({ api }: Account) {
  return (await readData(api.GET("/me"))).deletionRequestedAt;
}

it("acceptance 12: a confirmed deletion request signs out, removes downloads and sets deletionRequestedAt", async () => {
  const account = await createAccount();
  await enrol(account);
  const app = await launchApp({ as: account, path: "/profile" });
  await saveLectures(app.services, LECTURE_ID);

  await pressButton("Request data deletion");
  await pressButton("Request deletion");
  await screen.findByText(/the courses you purchased are lost/);
  await pressButton("Delete my data");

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

    await pressButton("Cancel booking");
    await pressButton("Yes, cancel booking");

    await screen.findByText("Purchased courses are lost");
    expect(screen.getByRole("button", submitButton)).toBeEnabled();
  });

  it("shows a booking that was made after the page loaded", async () => {
    const app = await launchApp({ path: "/account/deletion" });
    await pressButton("Request deletion");
    await bookSession(app.account);

    await pressButton("Delete my data");

    expect(
      await screen.findByText("Cancel your upcoming sessions first"),
    ).toBeOnTheScreen();
  });

  it("stays signed in and explains a failed request", async () => {
    const app = await launchApp({ path: "/account/deletion" });
    app.requests.abort("DELETE /me");

    await pressButton("Request deletion");
    await pressButton("Delete my data");

    expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
    expect(app.services.session.store.getState().status).toBe("signedIn");
  });

  it("can be withdrawn after signing in again", async () => {
    const account = await createAccount();
    await account.api.DELETE("/me");
    await launchApp({ as: "signedOut" });

    await signInWithCode(account.email);
    await pressButton("Keep my account");

    await screen.findByRole("tab", { name: "Home" });
    expect(await getDeletionRequestTime(account)).toBeNull();
  });

  it("stands when the withdrawal is declined", async () => {
    const account = await createAccount();
    await account.api.DELETE("/me");
    await launchApp({ as: "signedOut" });

    await signInWithCode(account.email);
    await pressButton("Continue with deletion");

    await screen.findByLabelText("E-mail");
    expect(await getDeletionRequestTime(account)).not.toBeNull();
  });
});

describe("export", () => {
  it("shares one JSON file with the account's data", async () => {
    const app = await launchApp({ path: "/profile" });

    await pressButton("Export my data");

    const { fileSharing } = app.adapters;
    await waitFor(() => expect(fileSharing.listShared()).toHaveLength(1));
    const [{ fileName, content }] = fileSharing.listShared();
    expect(fileName).toMatch(/^mudarraj-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(content).profile.email).toBe(app.account.email);
  });

  it("explains a failure", async () => {
    const app = await launchApp({ path: "/profile" });
    app.requests.abort("GET /me/export");

    await pressButton("Export my data");

    expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
  });
});
