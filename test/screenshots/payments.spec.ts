import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import {
  TEST_CARD_TEXT,
  TEST_CARDS,
} from "@/test/support/payments/test-card-method";
import { bookSession } from "@/test/support/therapy";

test("buying a course", async ({ app, page, t, format, capture }) => {
  const cardText = TEST_CARD_TEXT[format.language];
  const payButton = page.getByRole("button", {
    name: t("payments:pay", { price: format.money(12_500, "JOD") }),
  });
  await app.launch({ path: "/payments" });
  await expect(page.getByText(t("payments:history.emptyTitle"))).toBeVisible();
  await capture("history-empty");

  await app.relaunch("/course/medical-biochemistry");
  await page
    .getByRole("button", { name: t("catalogue:course.buy"), exact: true })
    .click();
  const codeField = page.getByLabel(t("payments:voucher.fieldLabel"));
  await codeField.fill("DEMO-2027-0000-0005");
  await capture("sheet");

  await app.goOffline();
  await expect(page.getByText(t("payments:offline"))).toBeVisible();
  await capture("sheet-offline");
  await app.goOnline();

  await payButton.click();
  await expect(page.getByText(t("payments:states.failed.title"))).toBeVisible();
  await capture("failed");

  await page.getByRole("radio", { name: cardText.title }).click();
  await page
    .getByLabel(cardText.fieldLabel)
    .fill(TEST_CARDS.succeedsAfterOneMinute);
  await payButton.click();
  await expect(
    page.getByText(t("payments:states.pending.title")),
  ).toBeVisible();
  await capture("pending");

  const restoreRequests = app.requests.abort("GET /payments/");
  await app.advanceClock(60);
  await expect(
    page.getByText(t("payments:states.unknown.title")),
  ).toBeVisible();
  await capture("unknown");

  restoreRequests();
  await expect(
    page.getByText(t("payments:states.succeeded.title")),
  ).toBeVisible();
  await capture("succeeded");

  const { id } = await bookSession(app.account);
  await app.account.api.POST("/bookings/{id}/cancel", {
    params: { path: { id } },
    body: { expectsRefund: true },
  });
  await app.relaunch("/payments");
  await expect(page.getByText(t("payments:history.session"))).toBeVisible();
  await capture("history");
});
