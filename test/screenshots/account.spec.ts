import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import { addVirtualAuthenticator } from "@/test/support/browser/virtual-authenticator";
import { bookSession } from "@/test/support/therapy";

test("passkeys and devices", async ({
  app,
  page,
  t,
  capture,
  safeAreaInsets,
}) => {
  const devtools = await addVirtualAuthenticator(page);
  // A second DevTools session resets the insets that the first one set.
  await devtools.send("Emulation.setSafeAreaInsetsOverride", {
    insets: safeAreaInsets,
  });
  await app.launch();
  await app.account.createSession();
  // Until the first tap, the browser draws a focus ring in a sheet.
  await page.getByRole("tab", { name: t("tabs.home") }).click();
  await page.evaluate(() =>
    window.appServices.session.store
      .getState()
      .account?.passkeys.offer.setState({ isPending: true }),
  );
  await expect(page.getByText(t("account:passkeys.offer.title"))).toBeVisible();
  await capture("passkey-offer");

  await page.getByRole("button", { name: t("account:passkeys.add") }).click();
  await expect(page.getByText(t("account:passkeys.added"))).toBeVisible();
  await app.relaunch("/account/security");
  await expect(page.getByText(t("account:devices.current"))).toBeVisible();
  await capture("security");

  await page
    .getByRole("button", { name: t("account:devices.signOut") })
    .click();
  await expect(
    page.getByText(t("account:devices.revocation.title")),
  ).toBeVisible();
  await capture("device-sign-out");

  await app.goOffline();
  await app.relaunch("/account/security");
  await expect(page.getByText(t("offline.actionDisabled"))).toBeVisible();
  await capture("security-offline");

  await app.goOnline();
  await page.evaluate(() => window.appServices.session.signOut());
  await expect(page.getByText(t("auth:signIn.passkey"))).toBeVisible();
  await capture("passkey-sign-in");
});

test("deletion and withdrawal", async ({ app, page, t, capture }) => {
  await app.launch({ path: "/account/deletion" });
  await expect(
    page.getByText(t("account:deletion.consequences")),
  ).toBeVisible();
  await capture("deletion");

  await page
    .getByRole("button", { name: t("account:deletion.submit"), exact: true })
    .click();
  const confirmButton = page.getByRole("button", {
    name: t("account:deletion.confirmation.confirm"),
  });
  await expect(confirmButton).toBeVisible();
  await capture("deletion-confirmation");

  await confirmButton.click();
  await expect(page.getByLabel(t("auth:signIn.emailLabel"))).toBeVisible();
  await page.evaluate(
    (session) => window.appServices.session.signIn(session),
    await app.account.createSession(),
  );
  await app.relaunch();
  await expect(page.getByText(t("account:withdrawal.title"))).toBeVisible();
  await capture("withdrawal");
});

test("blocked deletion", async ({ app, page, t, createAccount, capture }) => {
  const account = await createAccount();
  await bookSession(account);
  await bookSession(account, { hoursAhead: 96 });
  await app.launch({ as: account, path: "/account/deletion" });
  await expect(
    page.getByText(t("account:deletion.blocked.title")),
  ).toBeVisible();
  await capture("deletion-blocked");
});

test("About, an unknown link and a crash", async ({
  app,
  page,
  t,
  capture,
}) => {
  await app.launch({ path: "/account/about" });
  await expect(page.getByText(t("account:about.storedData"))).toBeVisible();
  await capture("about");

  await app.relaunch("/no/such/page");
  await expect(page.getByText(t("account:notFound.title"))).toBeVisible();
  await capture("not-found");

  await app.relaunch("/account/security");
  await expect(page.getByText(t("account:devices.current"))).toBeVisible();
  await page.evaluate(() => {
    window.appServices.session.store
      .getState()
      .account?.queryClient.setQueryData(["account", "devices"], "not a list");
  });
  await expect(page.getByText(t("account:crash.title"))).toBeVisible();
  await capture("crash");
  expect(app.errors.splice(0)).not.toEqual([]);
});
