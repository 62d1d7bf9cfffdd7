import { createEmail } from "@/test/support/browser/fixtures";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";

test("language and sign-in", async ({ app, page, t, server, capture }) => {
  const email = createEmail();
  await app.launch({ as: "signedOut", language: null });
  await expect(page.getByText(t("auth:language.title"))).toBeVisible();
  await capture("language");

  await page.getByRole("button", { name: t("actions.continue") }).click();
  const sendButton = page.getByRole("button", {
    name: t("auth:signIn.submit"),
  });
  await expect(sendButton).toBeVisible();
  await capture("sign-in");

  await page.getByLabel(t("auth:signIn.emailLabel")).fill("layla@");
  await sendButton.click();
  await expect(page.getByText(t("auth:signIn.emailInvalid"))).toBeVisible();
  await capture("sign-in-error");

  await page.getByLabel(t("auth:signIn.emailLabel")).fill(email);
  await sendButton.click();
  const codeField = page.getByLabel(t("auth:verify.codeLabel"));
  await codeField.fill("048");
  await capture("code");

  const code = await server.readSignInCode(email);
  await codeField.fill(code === "048213" ? "048214" : "048213");
  await expect(page.getByText(t("auth:errors.code_invalid"))).toBeVisible();
  await capture("code-error");
});

test("profile set-up", async ({ app, page, t, createAccount, capture }) => {
  await app.launch({ as: await createAccount({ displayName: null }) });
  const universityField = page.getByRole("button", {
    name: t("profile:study.university"),
  });
  await expect(universityField).toBeVisible();
  await capture("profile-setup");

  await universityField.click();
  await page.getByRole("radio").first().click();
  await page.getByRole("button", { name: t("profile:study.major") }).click();
  await expect(
    page.getByRole("heading", { name: t("profile:study.chooseMajor") }),
  ).toBeVisible();
  await capture("profile-setup-majors");
});

test("profile set-up without the catalogue", async ({
  app,
  page,
  t,
  createAccount,
  capture,
}) => {
  app.requests.abort("GET /catalogue");
  await app.launch({ as: await createAccount({ displayName: null }) });
  await expect(page.getByText(t("profile:study.unavailable"))).toBeVisible();
  await capture("profile-setup-error");
});

test("a revoked session", async ({ app, page, t, capture }) => {
  await app.launch();
  await expect(page.getByRole("tab", { name: t("tabs.home") })).toBeVisible();
  await app.setForeground(false);
  // The account's client and the app share one device.
  await app.account.api.POST("/auth/sign-out");

  await app.setForeground(true);
  await expect(page.getByText(t("auth:signIn.sessionExpired"))).toBeVisible();
  await capture("sign-in-expired");
});
