import type { PickedImage } from "@/lib/device/image-picker";
import { getQuestionDraftKey, selectDraft } from "@/store/questions/drafts";
import { dropNextResponse } from "@/test/support/drop-response";
import {
  ANATOMY_ID,
  enrol,
  listOwnQuestions,
  QUESTION_BODY,
} from "@/test/support/questions";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

const SUBJECT = { courseId: ANATOMY_ID };
const KEY = getQuestionDraftKey(SUBJECT);

async function launchWithDraft() {
  const device = await launchServices();
  await enrol(device.user);
  device.account.questions.editDraft(KEY, { body: QUESTION_BODY });
  return device;
}

async function attachImage({ account, adapters }: TestDevice) {
  const image = (await adapters.imagePicker.pick("library")) as PickedImage;
  account.questions.editDraft(KEY, { image });
  return image;
}

function getDraft({ account }: TestDevice) {
  return selectDraft(account.questions.store.getState(), KEY);
}

it("posts once when a lost response is retried after a relaunch", async () => {
  const device = await launchWithDraft();
  dropNextResponse("POST /questions");
  await expect(
    device.account.questions.postQuestion(SUBJECT),
  ).rejects.toThrow();

  await device.relaunch();
  await device.account.questions.postQuestion(SUBJECT);

  expect(await listOwnQuestions(device.user)).toHaveLength(1);
});

it("keeps text that is typed while a post is in transit", async () => {
  const device = await launchWithDraft();

  const posting = device.account.questions.postQuestion(SUBJECT);
  device.account.questions.editDraft(KEY, { body: "Another question" });
  await posting;

  expect(getDraft(device).body).toBe("Another question");
});

it("removes the posted text from a draft that was continued in transit", async () => {
  const device = await launchWithDraft();

  const posting = device.account.questions.postQuestion(SUBJECT);
  device.account.questions.editDraft(KEY, {
    body: `${QUESTION_BODY} And why?`,
  });
  await posting;

  expect(getDraft(device).body).toBe("And why?");
});

it("deletes the image file once the question is posted", async () => {
  const device = await launchWithDraft();
  const image = await attachImage(device);

  await device.account.questions.postQuestion(SUBJECT);

  expect(await device.adapters.imagePicker.openFile(image)).toBeNull();
});

it("deletes a draft's image file at sign-out", async () => {
  const device = await launchWithDraft();
  const image = await attachImage(device);

  await device.services.session.signOut();

  expect(await device.adapters.imagePicker.openFile(image)).toBeNull();
});

it("refuses to post a draft whose image the system has deleted", async () => {
  const device = await launchWithDraft();
  device.adapters.imagePicker.deleteFile(await attachImage(device));

  await expect(
    device.account.questions.postQuestion(SUBJECT),
  ).rejects.toMatchObject({ code: "image_missing" });
});
