import { expect, test } from "@/test/support/browser/fixtures";

test("acceptance 7: a 1-minute focus alerts in the background and counts today", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/focus" });
  await page.getByRole("button", { name: "Try a 1-minute focus" }).click();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
  const startedAtMs = await page.evaluate(
    () =>
      window.appServices.session.store
        .getState()
        .account?.focus.timer.store.getState().run?.startedAtMs,
  );

  await app.setForeground(false);
  await app.advanceClock(60);
  const alerts = await page.evaluate(() =>
    window.fakeAdapters.localNotifications.listPresented(),
  );
  expect(alerts).toMatchObject([
    { title: "Focus complete", presentedAtMs: startedAtMs! + 60_000 },
  ]);

  await app.setForeground(true);
  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByText("Today · 1 session")).toBeVisible();
});

test("acceptance 8: a focus of 120 minutes is refused", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/focus" });
  await page.getByRole("button", { name: /Cycles/ }).click();

  await page.getByRole("textbox", { name: "Focus" }).fill("120");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("5–90 minutes")).toBeVisible();
  await app.relaunch("/focus");
  await expect(page.getByRole("timer")).toHaveText("25:00");
});

test("a focus that ends after a force-quit counts on Home", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/focus" });
  await app.goOffline();
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await app.setForeground(false);
  await app.advanceClock(3600);

  await app.relaunch("/");

  await expect(page.getByText("25 min of focus")).toBeVisible();
});
