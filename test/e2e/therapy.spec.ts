import type { Page } from "@playwright/test";

import { expect, test } from "@/test/support/browser/fixtures";
import { TEST_CARDS } from "@/test/support/payments/test-card-method";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

function getTimes(page: Page) {
  return page
    .getByRole("radiogroup", { name: "Choose a time" })
    .getByRole("radio");
}

/** Opens, from Home, a day that is more than 48 hours ahead. */
async function openDay(page: Page) {
  await pressButton(page, /Talk to a therapist/);
  await pressButton(page, /Rana Khalil/);
  await page
    .getByRole("radiogroup", { name: "Choose a day" })
    .getByRole("radio")
    .nth(3)
    .click();
}

test("acceptance 10: a slot is open again 10 minutes after its payment was abandoned", async ({
  app,
  page,
  openDevice,
}) => {
  await app.launch();
  await openDay(page);
  const time = await getTimes(page).first().innerText();
  await getTimes(page).first().click();
  await pressButton(page, "Continue");
  await pressButton(page, "Continue to payment");
  await pressButton(page, "Close");

  const otherStudent = await openDevice();
  await otherStudent.launch();
  await openDay(otherStudent.page);
  await expect(getTimes(otherStudent.page).first()).not.toHaveText(time);

  await app.advanceClock(600);

  await expect(page.getByText("This time is no longer held")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getTimes(page).first()).toHaveText(time);
  await otherStudent.relaunch();
  await openDay(otherStudent.page);
  await expect(getTimes(otherStudent.page).first()).toHaveText(time);
});

test("acceptance 11: cancelling 48 hours ahead cancels the booking and refunds the payment", async ({
  app,
  page,
}) => {
  await app.launch();
  await openDay(page);
  await getTimes(page).first().click();
  await pressButton(page, "Continue");
  await pressButton(page, "Continue to payment");
  await page.getByRole("radio", { name: "Test card" }).click();
  await page.getByLabel("Card number").fill(TEST_CARDS.succeeds);
  await pressButton(page, /^Pay /);
  await pressButton(page, "Done");
  await expect(page.getByText("You’re booked")).toBeVisible();
  await pressButton(page, "Done");

  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "My Bookings, 1");
  await pressButton(page, "Cancel booking");
  await expect(page.getByText("Full refund", { exact: true })).toBeVisible();
  await pressButton(page, "Yes, cancel booking");

  await page.getByRole("tab", { name: "Past" }).click();
  await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Payment history");
  await expect(page.getByText("Refunded", { exact: true })).toBeVisible();
});
