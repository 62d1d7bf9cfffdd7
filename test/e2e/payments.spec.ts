import { expect, test } from "@/test/support/browser/fixtures";
import { TEST_CARDS } from "@/test/support/payments/test-card-method";

test("acceptance 4: a test card unlocks a paid course and the payment shows as succeeded", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/course/medical-biochemistry" });
  const firstLecture = page.getByRole("button", { name: /^Lecture 1,/ });
  await expect(firstLecture).toHaveAccessibleName(/Locked/);

  await page.getByRole("button", { name: "Buy", exact: true }).click();
  await page.getByRole("radio", { name: "Test card" }).click();
  await page.getByLabel("Card number").fill(TEST_CARDS.succeeds);
  await page.getByRole("button", { name: /^Pay / }).click();
  await expect(page.getByText("Payment successful")).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(firstLecture).not.toHaveAccessibleName(/Locked/);

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Payment history" }).click();
  await expect(page.getByText("Succeeded")).toBeVisible();
});
