import { createEmail, expect, test } from "@/test/support/browser/fixtures";

test("acceptance 1: a new user chooses English, signs in by e-mail code and lands on the empty Home", async ({
  app,
  page,
  server,
}) => {
  const email = createEmail();
  await app.launch({ as: "signedOut", language: null });

  await page.getByRole("radio", { name: "English" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Sign-in code")).toBeFocused();
  await page.keyboard.type(await server.readSignInCode(email));
  await page.getByLabel("Your name").fill("Layla Nasser");
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(
    page.getByRole("button", { name: "Browse courses" }),
  ).toBeVisible();
});

test("choosing Arabic on an English device puts the next screen's back button on the right", async ({
  app,
  page,
}) => {
  await app.launch({ as: "signedOut", language: null });

  await page.getByRole("radio", { name: "العربية" }).click();
  await page.getByRole("button", { name: "متابعة" }).click();

  const backButton = await page
    .getByRole("button", { name: "رجوع" })
    .boundingBox();
  expect(backButton!.x).toBeGreaterThan(page.viewportSize()!.width / 2);
});
