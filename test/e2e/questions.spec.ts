import { expect, test } from "@/test/support/browser/fixtures";
import {
  ANATOMY_ID,
  enrol,
  QUESTION_BODY,
  REPLY_BODY,
} from "@/test/support/questions";

test("acceptance 9: a reply from the staff inbox alerts the student and shows Answered", async ({
  app,
  page,
  openDevice,
  createAccount,
}) => {
  const student = await createAccount({ displayName: "Nour Saleh" });
  await enrol(student);
  const staff = await openDevice();
  await staff.launch({ as: "staff", path: "/inbox" });
  await app.launch({ as: student, path: `/course/${ANATOMY_ID}` });

  await page.getByRole("tab", { name: "Questions" }).click();
  await page.getByRole("button", { name: "Ask a question" }).click();
  await page.getByLabel("Your question").fill(QUESTION_BODY);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await fileChooser).setFiles("assets/images/icon.png");
  await expect(page.getByLabel("Remove photo")).toBeVisible();
  await page.getByRole("button", { name: "Post question" }).click();
  await expect(page.getByText("No replies yet")).toBeVisible();

  await staff.page.getByRole("button", { name: "Reply to Nour Saleh" }).click();
  await expect(
    staff.page.getByLabel("View photo").locator("img").last(),
  ).toHaveJSProperty("naturalWidth", 1024);
  await staff.page.getByLabel("Write a reply").fill(REPLY_BODY);
  await staff.page.getByRole("button", { name: "Send" }).click();

  await expect(page.getByText(REPLY_BODY)).toBeVisible();
  await expect(
    page.getByText("Answered").filter({ visible: true }),
  ).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.fakeAdapters.localNotifications.listPresented(),
      ),
    )
    .toMatchObject([{ body: REPLY_BODY }]);
});
