import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import type { LaunchOptions } from "@/test/support/launch-options";
import { COURSE_ID } from "@/test/support/player/demo-lecture";
import { THERAPIST_ID } from "@/test/support/therapy";

/** The screens whose content comes from the server, with the request that loads it. */
const SCREENS: Record<string, LaunchOptions & { request: string }> = {
  home: { path: "/", request: "GET /enrolments" },
  browse: { path: "/browse", request: "GET /catalogue" },
  learning: { path: "/learning", request: "GET /enrolments" },
  inbox: { as: "staff", path: "/inbox", request: "GET /inbox" },
  schedule: { as: "therapist", path: "/schedule", request: "GET /schedule" },
  bookings: { path: "/bookings", request: "GET /bookings" },
  booking: { path: "/bookings/first", request: "GET /bookings" },
  therapists: { path: "/therapists", request: "GET /therapists" },
  therapist: {
    path: `/therapists/${THERAPIST_ID}`,
    request: "GET /therapists",
  },
  payments: { path: "/payments", request: "GET /payments" },
  notifications: { path: "/notifications", request: "GET /notifications" },
  "notification-settings": {
    path: "/notifications/settings",
    request: "GET /notifications",
  },
  questions: {
    as: "student",
    path: `/questions?courseId=${COURSE_ID}`,
    request: "GET /questions",
  },
  security: { path: "/account/security", request: "GET /me/devices" },
  deletion: { path: "/account/deletion", request: "GET /me/deletion" },
  thread: { path: "/questions/first", request: "GET /questions" },
};

for (const [name, { request, ...options }] of Object.entries(SCREENS)) {
  test(`${name} without data`, async ({ app, page, t, capture }) => {
    app.requests.hold(request);
    await app.launch(options);
    await expect(
      page.getByRole("progressbar", { name: t("loading") }).first(),
    ).toBeVisible();
    await capture(`${name}-loading`);

    app.requests.fail(request);
    await app.relaunch(options.path);
    await expect(page.getByText(t("loadFailed")).first()).toBeVisible();
    await capture(`${name}-error`);

    await app.goOffline();
    await expect(page.getByText(t("loadFailed"))).toBeHidden();
    await capture(`${name}-offline`);
  });
}

test("content that is locked or gone", async ({ app, page, t, capture }) => {
  await app.launch({ path: `/questions?courseId=${COURSE_ID}` });
  await expect(page.getByText(t("questions:list.locked.title"))).toBeVisible();
  await capture("questions-locked");

  await app.relaunch("/therapists/removed");
  await expect(
    page.getByText(t("therapy:errors.therapist_not_found")),
  ).toBeVisible();
  await capture("therapist-removed");

  await app.relaunch("/bookings/removed");
  await expect(
    page.getByText(t("therapy:errors.booking_not_found")),
  ).toBeVisible();
  await capture("booking-removed");
});
