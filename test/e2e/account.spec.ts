import type { Page } from "@playwright/test";

import { readData } from "@/lib/api/client";
import { expect, test } from "@/test/support/browser/fixtures";
import { addVirtualAuthenticator } from "@/test/support/browser/virtual-authenticator";
import { enrolInCourses } from "@/test/support/courses";
import { COURSE_ID, COURSE_PATH } from "@/test/support/player/demo-lecture";

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name }).last().click();
}

function listDownloadPaths(page: Page) {
  return page.evaluate(() => window.fakeAdapters.downloadFiles.listPaths());
}

async function signOut(page: Page) {
  await page.evaluate(() => window.appServices.session.signOut());
}

test("acceptance 12: a confirmed deletion request signs out, removes downloads and sets deletionRequestedAt", async ({
  app,
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await enrolInCourses(account, COURSE_ID);
  await app.launch({ as: account, path: COURSE_PATH });
  await clickButton(page, "Download The thoracic wall");
  await expect(page.getByRole("button", { name: /^Saved, / })).toBeVisible();
  expect(await listDownloadPaths(page)).not.toEqual([]);
  await clickButton(page, "Back");

  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, "Request data deletion");
  await clickButton(page, "Request deletion");
  await clickButton(page, "Delete my data");

  await expect(page.getByLabel("E-mail")).toBeVisible();
  await expect.poll(() => listDownloadPaths(page)).toEqual([]);
  const user = await readData(account.api.GET("/me"));
  expect(user.deletionRequestedAt).not.toBeNull();
});

test.describe("with Chromium's virtual authenticator", () => {
  test.beforeEach(async ({ app, page, server, createAccount }) => {
    const { email } = await createAccount();
    await addVirtualAuthenticator(page);
    await app.launch({ as: "signedOut" });
    await page.getByLabel("E-mail").fill(email);
    await clickButton(page, "Send code");
    await expect(page.getByLabel("Sign-in code")).toBeFocused();
    await page.keyboard.type(await server.readSignInCode(email));
    await clickButton(page, "Add a passkey");
    await expect(page.getByText("Passkey added")).toBeVisible();
  });

  test("the passkey offered after a code sign-in signs in without an address", async ({
    page,
  }) => {
    await signOut(page);

    await clickButton(page, "Sign in with a passkey");

    await expect(page.getByRole("heading", { name: /Sara/ })).toBeVisible();
  });

  test("a replayed assertion is refused", async ({ page }) => {
    await signOut(page);
    const verification = page.waitForResponse("**/auth/passkey/verify");
    await clickButton(page, "Sign in with a passkey");
    const accepted = await verification;

    const replay = await page.request.post(accepted.url(), {
      data: accepted.request().postDataJSON(),
    });

    expect(accepted.status()).toBe(200);
    expect(await replay.json()).toMatchObject({ code: "passkey_invalid" });
  });

  test("a removed passkey is refused", async ({ app, page }) => {
    await app.relaunch("/account/security");
    await clickButton(page, "Remove, Preview");
    await clickButton(page, "Remove passkey");
    await expect(page.getByText(/^Added /)).toBeHidden();
    await signOut(page);

    await clickButton(page, "Sign in with a passkey");

    await expect(page.getByText(/passkey was removed/)).toBeVisible();
  });
});
