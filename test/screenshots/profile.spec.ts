import { expect, test } from "@/test/support/browser/screenshot-fixtures";

test("profile and its sheets", async ({ app, page, t, capture }) => {
  await app.launch({ as: "student", path: "/profile" });
  const signOutRow = page.getByRole("button", {
    name: t("profile:signOut.label"),
  });
  await expect(signOutRow).toBeVisible();
  await capture("profile");

  await page
    .getByRole("button", { name: t("profile:appearance.label") })
    .click();
  await expect(page.getByRole("radio")).toHaveCount(3);
  await capture("appearance");

  await page.getByRole("button", { name: t("actions.back") }).click();
  await signOutRow.scrollIntoViewIfNeeded();
  await capture("profile-end");

  await signOutRow.click();
  await expect(page.getByText(t("profile:signOut.title"))).toBeVisible();
  await capture("sign-out");
});

test("profile editing", async ({ app, page, t, capture }) => {
  await app.launch({ as: "student", path: "/edit-profile" });
  await expect(
    page.getByRole("button", { name: t("profile:study.major") }),
  ).toBeVisible();
  await capture("edit");

  await app.goOffline();
  await expect(page.getByText(t("offline.actionDisabled"))).toBeVisible();
  await capture("edit-offline");

  await page.getByLabel(t("profile:name.label")).fill("Layla");
  await page.getByRole("button", { name: t("actions.back") }).click();
  await expect(page.getByText(t("profile:edit.discard.title"))).toBeVisible();
  await capture("edit-discard");
});

test("sign-out with unsynced changes", async ({ app, page, t, capture }) => {
  await app.launch({ path: "/profile" });
  const signOutButtons = page.getByRole("button", {
    name: t("profile:signOut.label"),
  });
  await signOutButtons.click();
  await app.goOffline();
  await page.evaluate(() =>
    window.appServices.session.store.getState().account?.progress.record({
      lectureId: "lecture",
      courseId: "course",
      durationSec: 600,
      positionSec: 60,
      addedWatchedSec: 60,
    }),
  );

  await signOutButtons.last().click();
  await expect(page.getByText(t("profile:signOut.pendingTitle"))).toBeVisible();
  await capture("sign-out-unsynced");

  await page.getByRole("button", { name: t("profile:signOut.stay") }).click();
  await expect(page.getByText(t("profile:signOut.pendingTitle"))).toBeHidden();
  await capture("profile-offline");
});
