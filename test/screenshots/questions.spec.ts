import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import {
  ANATOMY_ID,
  askQuestion,
  enrol,
  postReply,
} from "@/test/support/questions";

const ASK_PATH = `/questions/new?courseId=${ANATOMY_ID}&lectureId=${ANATOMY_ID}-04&positionSec=130`;

test("course questions", async ({ app, page, t, capture }) => {
  await app.launch({ as: "student", path: `/course/${ANATOMY_ID}` });
  await page.getByRole("tab", { name: t("questions:title") }).click();
  await expect(page.getByText("Yousef Amin")).toBeVisible();
  await capture("course-tab");

  await app.relaunch(
    `/questions?courseId=${ANATOMY_ID}&lectureId=${ANATOMY_ID}-07`,
  );
  await expect(page.getByText("Yousef Amin")).toBeVisible();
  await capture("list");

  await page
    .getByRole("radio", { name: t("questions:list.scopes.lecture") })
    .click();
  await expect(page.getByText(t("questions:list.empty.lecture"))).toBeVisible();
  await capture("list-empty");
});

test("player questions", async ({ app, page, t, capture }) => {
  await app.launch({
    as: "student",
    path: `/lecture/${ANATOMY_ID}-04?courseId=${ANATOMY_ID}`,
  });
  await page.getByRole("tab", { name: t("questions:title") }).click();
  await expect(page.getByText("Yousef Amin")).toBeVisible();
  await expect(page.locator("video")).not.toHaveJSProperty("currentTime", 0);
  await capture("player-tab");
});

test("composer", async ({ app, page, t, capture, createAccount }) => {
  const student = await createAccount();
  await enrol(student);
  await app.launch({ as: student, path: ASK_PATH });
  const field = page.getByLabel(t("questions:ask.label"));
  await expect(field).toBeVisible();
  await capture("composer-empty");

  await field.fill("هل الشريان في هذه الصورة هو LAD؟");
  const chooser = page.waitForEvent("filechooser");
  await page
    .getByRole("button", { name: t("questions:image.library") })
    .click();
  await (await chooser).setFiles("assets/images/icon.png");
  await expect(page.getByLabel(t("questions:image.remove"))).toBeVisible();
  await capture("composer-image");

  await field.fill("Why? ".repeat(402));
  await app.goOffline();
  await expect(page.getByText(t("questions:composer.offline"))).toBeVisible();
  await capture("composer-too-long-offline");
});

test("threads", async ({ app, page, t, capture }) => {
  await app.launch({ as: "student", path: "/questions/demo-sa-node" });
  await expect(page.getByText("Not always.")).toBeVisible();
  await capture("thread");

  await page.getByLabel(t("questions:close.action")).click();
  await expect(page.getByText(t("questions:close.title"))).toBeVisible();
  await capture("thread-close");

  await app.relaunch("/questions/demo-artery");
  const image = page.getByLabel(t("questions:image.open"));
  await expect(image).toBeVisible();
  await capture("thread-image");

  await image.click();
  await expect(page.getByLabel(t("questions:image.zoom"))).toBeVisible();
  await capture("image-viewer");

  await app.relaunch("/questions/removed");
  await expect(page.getByText(t("questions:thread.goneTitle"))).toBeVisible();
  await capture("thread-removed");
});

test("inbox", async ({ app, page, t, capture }) => {
  await app.launch({ as: "staff", path: "/inbox" });
  await expect(page.getByText("Yousef Amin")).toBeVisible();
  await capture("inbox");

  await page.getByRole("radio").nth(1).click();
  await expect(
    page.getByText(t("questions:inbox.empty.open.title")),
  ).toBeVisible();
  await capture("inbox-empty");

  await app.relaunch("/questions/demo-diaphragm");
  await page
    .getByLabel(t("questions:reply.label"))
    .fill("وهذا مطلوب في الامتحان.");
  await expect(page.getByLabel(t("questions:inbox.next"))).toBeVisible();
  await capture("thread-staff");
});

test("notifications", async ({
  app,
  page,
  t,
  format,
  capture,
  createAccount,
}) => {
  await app.launch({ path: "/notifications" });
  await expect(page.getByText(t("notifications:empty.title"))).toBeVisible();
  await capture("notifications-empty");

  const staff = await createAccount({ demo: "staff" });
  const { id } = await askQuestion(app.account);
  await postReply(staff, id);
  await app.account.api.POST("/notifications/read", { body: {} });
  await postReply(staff, id, "وهو ينشأ من الجذور الرقبية الثالث إلى الخامس.");
  await expect(page.getByLabel(t("notifications:unread"))).toHaveCount(1);
  await capture("notifications");

  await page.getByLabel(t("notifications:settings.title")).click();
  await expect(page.getByRole("switch")).toHaveCount(4);
  await capture("notification-settings");

  await app.relaunch("/");
  await expect(
    page.getByLabel(t("notifications:bellUnread", { badge: format.number(1) })),
  ).toBeVisible();
  await capture("bell");
  await staff.api.DELETE("/questions/{id}", { params: { path: { id } } });
});

test("notification permission", async ({
  app,
  page,
  t,
  capture,
  createAccount,
}) => {
  await app.launch();
  await page.evaluate(() =>
    window.fakeAdapters.localNotifications.setPermission("undetermined"),
  );
  const { id } = await askQuestion(app.account);
  await app.relaunch(`/questions/${id}`);
  const offer = page.getByLabel(t("notifications:permission.title"));
  await expect(offer).toBeVisible();
  await capture("thread-offer");

  await offer.click();
  await expect(
    page.getByText(t("notifications:permission.message")),
  ).toBeVisible();
  await capture("permission-sheet");

  await page.evaluate(() =>
    window.fakeAdapters.localNotifications.setPermission("denied"),
  );
  await app.relaunch("/notifications/settings");
  await expect(
    page.getByText(t("notifications:permission.offer")),
  ).toBeVisible();
  await capture("notification-settings-denied");

  await app.account.api.POST("/questions/{id}/close", {
    params: { path: { id } },
  });
  await app.relaunch(`/questions/${id}`);
  await expect(page.getByText(t("questions:thread.closed"))).toBeVisible();
  await capture("thread-closed");
  const staff = await createAccount({ demo: "staff" });
  await staff.api.DELETE("/questions/{id}", {
    params: { path: { id } },
  });
});

test("camera permission", async ({ app, page, t, capture }) => {
  await app.launch({ as: "student", path: ASK_PATH });
  await page.evaluate(() => {
    window.fakeAdapters.imagePicker.pick = async () => "denied";
  });

  await page.getByRole("button", { name: t("questions:image.camera") }).click();
  await expect(page.getByText(t("questions:image.deniedTitle"))).toBeVisible();
  await capture("camera-denied");
});
