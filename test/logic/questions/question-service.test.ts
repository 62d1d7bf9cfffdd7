import type { PickedImage } from "@/lib/device/image-picker";
import {
  getQuestionDraftKey,
  getReplyDraftKey,
  selectDraft,
} from "@/store/questions/drafts";
import { dropNextResponse } from "@/test/support/drop-response";
import { server } from "@/test/support/jest/server";
import {
  ANATOMY_ID,
  askQuestion,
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

async function postWithLostResponse({ account }: TestDevice) {
  dropNextResponse("POST /questions");
  await expect(account.questions.postQuestion(SUBJECT)).rejects.toThrow();
}

it("posts once when a lost response is retried after a relaunch", async () => {
  const device = await launchWithDraft();
  await postWithLostResponse(device);

  await device.relaunch();
  await device.account.questions.postQuestion(SUBJECT);

  expect(await listOwnQuestions(device.user)).toHaveLength(1);
});

describe("a draft that is edited after a lost response", () => {
  async function launchWithEditedDraft() {
    const device = await launchWithDraft();
    await postWithLostResponse(device);
    const { questions } = device.account;
    questions.editDraft(KEY, { body: "Edited" });
    const error = await questions.postQuestion(SUBJECT).catch((error) => error);
    return { device, error };
  }

  it("is refused as already posted", async () => {
    const { device, error } = await launchWithEditedDraft();

    expect(error).toMatchObject({ code: "already_posted" });
    expect(await listOwnQuestions(device.user)).toHaveLength(1);
  });

  it("is posted as a new question when it is sent again", async () => {
    const { device } = await launchWithEditedDraft();

    const thread = await device.account.questions.postQuestion(SUBJECT);

    expect(thread.body).toBe("Edited");
  });

  it("is refused as already posted if it is a reply", async () => {
    const {
      account: { questions },
      user,
    } = await launchServices();
    const { id } = await askQuestion(user);
    questions.editDraft(getReplyDraftKey(id), { body: "First" });
    dropNextResponse(`POST /questions/${id}/replies`);
    await expect(questions.postReply(id)).rejects.toThrow();

    questions.editDraft(getReplyDraftKey(id), { body: "Edited" });

    await expect(questions.postReply(id)).rejects.toMatchObject({
      code: "already_posted",
    });
  });
});

describe("the retry of a question with a photo", () => {
  async function launchWithFailedPost() {
    const device = await launchWithDraft();
    await attachImage(device);
    const stopAborting = device.requests.abort("POST /questions");
    await expect(
      device.account.questions.postQuestion(SUBJECT),
    ).rejects.toThrow();
    stopAborting();
    return device;
  }

  function countUploads({ requests }: TestDevice) {
    return requests.log.filter((entry) => entry === "POST /uploads").length;
  }

  it("reuses the upload", async () => {
    const device = await launchWithFailedPost();

    await device.account.questions.postQuestion(SUBJECT);

    expect(countUploads(device)).toBe(1);
  });

  it("uploads a photo that replaced the first", async () => {
    const device = await launchWithFailedPost();
    const { uri } = getDraft(device).image as PickedImage;
    device.adapters.imagePicker.setResult({
      uri: uri.replace(";", ";name=second;"),
    });
    await attachImage(device);

    await device.account.questions.postQuestion(SUBJECT);

    expect(countUploads(device)).toBe(2);
  });

  it("includes the photo although its upload has expired", async () => {
    const device = await launchWithFailedPost();
    await server.advanceClock(3 * 60 * 60);

    const thread = await device.account.questions.postQuestion(SUBJECT);

    expect(thread.image).not.toBeNull();
  });
});

it("keeps a photo that is attached while a post is in transit", async () => {
  const device = await launchWithDraft();
  const release = device.requests.hold("POST /questions");

  const posting = device.account.questions.postQuestion(SUBJECT);
  const image = await attachImage(device);
  release();
  await posting;

  expect(getDraft(device).image).toEqual(image);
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
