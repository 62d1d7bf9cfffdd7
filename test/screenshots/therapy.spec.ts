import { rewriteResponses } from "@/test/support/browser/rewrite-responses";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import {
  bookSession,
  findSlot,
  holdSlot,
  THERAPIST_ID,
} from "@/test/support/therapy";

const THERAPIST_NAME = { nameAr: "رنا خليل", nameEn: "Rana Khalil" };

// The zone of the demo therapists.
test.use({ timezoneId: "Asia/Amman" });

test("booking a session", async ({ app, page, t, format, capture }) => {
  const getButton = (name: string) =>
    page.getByRole("button", { name, exact: true });
  await app.launch({ path: "/therapists" });
  const card = page.getByText(format.localize(THERAPIST_NAME, "name"));
  await expect(card).toBeVisible();
  await capture("therapists");

  await page
    .getByRole("checkbox", { name: t("therapy:therapists.specialty") })
    .click();
  await capture("specialty-filter");
  await page
    .getByRole("radio", { name: t("therapy:specialties.sleep") })
    .click();
  await page.getByRole("checkbox", { name: t("therapy:languages.fr") }).click();
  await expect(
    page.getByText(t("therapy:therapists.noMatches.title")),
  ).toBeVisible();
  await capture("therapists-no-matches");

  await getButton(t("therapy:therapists.noMatches.action")).click();
  await card.click();
  const getOptions = (name: string) =>
    page.getByRole("radiogroup", { name }).getByRole("radio");
  await getOptions(t("therapy:slots.chooseDay")).nth(3).click();
  await getOptions(t("therapy:slots.chooseTime")).first().click();
  await capture("therapist");

  await getButton(t("common:actions.continue")).click();
  await expect(page.getByRole("timer")).toBeVisible();
  await capture("checkout");

  await app.advanceClock(600);
  await expect(page.getByText(t("therapy:hold.endedTitle"))).toBeVisible();
  await capture("checkout-expired");

  await getButton(t("therapy:hold.renew")).click();
  await getButton(t("therapy:checkout.pay")).click();
  await page
    .getByLabel(t("payments:voucher.fieldLabel"))
    .fill("DEMO-2027-0000-0500");
  await capture("payment");
  await getButton(
    t("payments:pay", { price: format.money(20_000, "JOD") }),
  ).click();
  await getButton(t("common:actions.done")).click();
  await expect(page.getByText(t("therapy:booking.bookedTitle"))).toBeVisible();
  await capture("booked");

  await getButton(t("common:actions.done")).last().click();
  await page.getByText(t("therapy:home.subtitle")).scrollIntoViewIfNeeded();
  await capture("home");
});

test("managing bookings", async ({ app, page, t, createAccount, capture }) => {
  const getButton = (name: string) =>
    page.getByRole("button", { name, exact: true });
  const account = await createAccount();
  await app.launch({ as: account, path: "/bookings" });
  await expect(
    page.getByText(t("therapy:bookings.upcoming.emptyTitle")),
  ).toBeVisible();
  await capture("bookings-empty");

  await bookSession(account, { hoursAhead: 1 });
  const booking = await bookSession(account, {
    therapistId: "demo-therapist-omar",
  });
  const slot = await findSlot(account, { hoursAhead: 120 });
  await holdSlot(account, slot.id);
  await app.advanceClock(90);
  await app.relaunch("/bookings");
  await expect(getButton(t("therapy:cancel.open"))).toHaveCount(2);
  await capture("bookings");

  await getButton(t("therapy:cancel.open")).first().click();
  await expect(
    page.getByText(t("therapy:cancel.noRefund.title"), { exact: true }),
  ).toBeVisible();
  await capture("cancel-no-refund");

  await app.relaunch(`/bookings/${booking.id}`);
  await expect(getButton(t("therapy:booking.join"))).toBeVisible();
  await capture("booking");
  await getButton(t("therapy:cancel.open")).click();
  await capture("cancel-refund");
  await getButton(t("therapy:cancel.confirm")).click();
  await expect(page.getByText(t("therapy:cancelledBy.viewer"))).toBeVisible();
  await app.relaunch(`/bookings/${booking.id}`);
  await expect(getButton(t("therapy:booking.bookAgain"))).toBeVisible();
  await capture("booking-cancelled");

  await app.relaunch("/bookings");
  await page
    .getByRole("tab", { name: t("therapy:bookings.past.label") })
    .click();
  await expect(page.getByText(t("therapy:status.cancelled"))).toBeVisible();
  await capture("bookings-past");

  await app.relaunch(`/therapists/${THERAPIST_ID}`);
  await expect(page.getByText(t("therapy:slots.chooseDay"))).toBeVisible();
  await app.goOffline();
  await expect(page.getByText(t("therapy:offline.booking"))).toBeVisible();
  await capture("therapist-offline");

  await app.relaunch("/bookings");
  await expect(page.getByText(t("therapy:offline.change"))).toBeVisible();
  await capture("bookings-offline");
});

test("a therapist's schedule", async ({
  app,
  page,
  t,
  format,
  createAccount,
  capture,
}) => {
  const getButton = (name: string) =>
    page.getByRole("button", { name, exact: true });
  const openSection = (name: string) =>
    page.getByRole("tab", { name, exact: true }).click();
  await bookSession(await createAccount());
  await app.launch({ as: "therapist", path: "/schedule" });
  await expect(getButton(t("therapy:confirm.open")).first()).toBeVisible();
  await capture("schedule-bookings");

  await getButton(t("therapy:confirm.open")).first().click();
  await capture("schedule-confirm");
  await getButton(t("common:actions.close")).click();

  await openSection(t("therapy:schedule.sections.slots"));
  await expect(page.getByText(t("therapy:rules.title"))).toBeVisible();
  await capture("schedule-slots");

  await page
    .getByRole("button", { name: format.weekday(1) })
    .first()
    .click();
  await expect(page.getByText(t("therapy:rules.removeTitle"))).toBeVisible();
  await capture("schedule-remove-slot");
  await getButton(t("common:actions.close")).click();

  await getButton(t("therapy:rules.add")).click();
  await page.getByRole("checkbox").first().click();
  await getButton(t("therapy:rules.submit")).click();
  await expect(page.getByText(t("therapy:errors.rule_overlap"))).toBeVisible();
  await capture("schedule-add-slot");
  await getButton(t("common:actions.close")).click();

  await openSection(t("therapy:schedule.sections.daysOff"));
  await page
    .getByRole("checkbox", { checked: false, disabled: false })
    .last()
    .click();
  await capture("schedule-days-off");

  await openSection(t("therapy:schedule.sections.profile"));
  await capture("schedule-profile");

  await openSection(t("therapy:schedule.sections.slots"));
  await app.goOffline();
  await expect(page.getByText(t("therapy:offline.schedule"))).toBeVisible();
  await capture("schedule-slots-offline");
});

test("a therapist without slots", async ({ app, page, t, capture }) => {
  await app.launch();
  await rewriteResponses(page, /\/slots$/, (key, value) =>
    key === "items" ? [] : value,
  );
  await app.relaunch(`/therapists/${THERAPIST_ID}`);
  await expect(
    page.getByText(t("therapy:therapists.noSlots"), { exact: true }),
  ).toBeVisible();
  await capture("therapist-no-slots");
});

test("an unverified therapist", async ({ app, page, t, capture }) => {
  await app.launch({ as: "therapist" });
  await rewriteResponses(page, /\/schedule$/, (key, value) =>
    key === "verified" ? false : value,
  );
  await app.relaunch("/schedule");
  await expect(
    page.getByText(t("therapy:schedule.unverified.title")),
  ).toBeVisible();
  await capture("schedule-unverified");
});

test("a missed session", async ({ app, page, t, createAccount, capture }) => {
  const booking = await bookSession(await createAccount(), { hoursAhead: 1 });
  await app.launch({ as: "therapist" });
  const startsInSec = (Date.parse(booking.startAt) - Date.now()) / 1000;
  await app.advanceClock(startsInSec + 20 * 60);
  await app.relaunch(`/bookings/${booking.id}`);
  await page.getByRole("button", { name: t("therapy:noShow.open") }).click();
  await expect(page.getByText(t("therapy:noShow.title"))).toBeVisible();
  await capture("no-show");
});
