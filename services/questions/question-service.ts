import type { StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { PickedImage } from "@/lib/device/image-picker";
import { normalizeBody } from "@/lib/questions/body";
import type { QuestionSubject, Thread } from "@/lib/questions/question";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import {
  createDraftStore,
  type Draft,
  type DraftState,
  getQuestionDraftKey,
  getReplyDraftKey,
  isDraftEmpty,
  selectDraft,
} from "@/store/questions/drafts";

import { getThreadQuery, QUESTIONS_KEY } from "./queries";

/** A scaled photo of 500 kB takes 40 s on an uplink of 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface QuestionService extends AccountService {
  store: StoreApi<DraftState>;
  editDraft(key: string, changes: Partial<Draft>): void;
  discardDraft(key: string): void;
  /**
   * Posts the subject's draft, which is kept if the request fails. Rejects with
   * `already_posted`, once, if an attempt without a response posted an earlier version.
   */
  postQuestion(subject: QuestionSubject): Promise<Thread>;
  postReply(questionId: string): Promise<Thread>;
  closeQuestion(id: string): Promise<void>;
  removeQuestion(id: string): Promise<void>;
}

class ImageMissingError extends Error {
  readonly code = "image_missing";
}

export function createQuestionService({
  adapters: { imagePicker, random },
  api,
  queryClient,
  storage,
}: AccountContext): QuestionService {
  const store = createDraftStore(storage);
  const getDraft = (key: string): Draft => selectDraft(store.getState(), key);

  function saveDraft(key: string, draft: Draft): void {
    const { [key]: previous, ...drafts } = store.getState().drafts;
    const isSameImage = previous?.image?.uri === draft.image?.uri;
    if (previous?.image && !isSameImage) imagePicker.deleteFile(previous.image);
    if (!isDraftEmpty(draft))
      drafts[key] = isSameImage ? draft : { ...draft, uploadId: undefined };
    store.setState({ drafts });
  }

  function editDraft(key: string, changes: Partial<Draft>): void {
    saveDraft(key, { ...getDraft(key), ...changes });
  }

  const discardDraft = (key: string): void => saveDraft(key, { body: "" });

  function refreshLists(): void {
    void queryClient.invalidateQueries({
      queryKey: [QUESTIONS_KEY],
      predicate: ({ queryKey }) => queryKey[1] !== "thread",
    });
  }

  async function storeThread(thread: Thread): Promise<void> {
    const { queryKey } = getThreadQuery(api, thread.id);
    // A refresh that began before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, thread);
    refreshLists();
  }

  async function uploadImage(image: PickedImage): Promise<string> {
    const file = await imagePicker.openFile(image);
    if (!file) throw new ImageMissingError("The draft's image file is missing");
    const form = new FormData();
    form.append("file", file);
    // The generated type of a binary part is a string, so the serializer supplies the body.
    const upload = await readData(
      api.POST("/uploads", {
        body: { file: "" },
        bodySerializer: () => form,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    );
    return upload.id;
  }

  async function sendQuestion(
    subject: QuestionSubject,
    draft: Draft,
  ): Promise<Thread> {
    const key = getQuestionDraftKey(subject);
    const uploadId =
      draft.image && (draft.uploadId ?? (await uploadImage(draft.image)));
    if (getDraft(key).image === draft.image) editDraft(key, { uploadId });
    const body = {
      ...subject,
      id: draft.postId,
      body: draft.body,
      positionSec: draft.positionSec ?? subject.positionSec,
      uploadId,
    };
    try {
      return await readData(api.POST("/questions", { body }));
    } catch (error) {
      // An upload serves one question, and expires after an hour without one.
      if (!draft.uploadId || !hasErrorCode(error, "upload_not_found"))
        throw error;
      return sendQuestion(subject, { ...draft, uploadId: undefined });
    }
  }

  /** What was typed or attached during the request remains. */
  function removePostedContent(key: string, posted: Draft): void {
    const { body, image } = getDraft(key);
    saveDraft(key, {
      body: body.startsWith(posted.body)
        ? body.slice(posted.body.length).trimStart()
        : body,
      image: image === posted.image ? undefined : image,
    });
  }

  async function postDraft(
    key: string,
    send: (draft: Draft) => Promise<Thread>,
  ): Promise<Thread> {
    editDraft(key, { postId: getDraft(key).postId ?? random.createId() });
    const draft = getDraft(key);
    try {
      const thread = await send({ ...draft, body: normalizeBody(draft.body) });
      await storeThread(thread);
      removePostedContent(key, draft);
      return thread;
    } catch (error) {
      if (hasErrorCode(error, "already_posted")) {
        editDraft(key, { postId: undefined });
        void queryClient.invalidateQueries({ queryKey: [QUESTIONS_KEY] });
      }
      throw error;
    }
  }

  return {
    store,
    discardDraft,
    editDraft,
    postQuestion: (subject) =>
      postDraft(getQuestionDraftKey(subject), (draft) =>
        sendQuestion(subject, draft),
      ),
    postReply: (id) =>
      postDraft(getReplyDraftKey(id), ({ postId, body }) =>
        readData(
          api.POST("/questions/{id}/replies", {
            params: { path: { id } },
            body: { id: postId, body },
          }),
        ),
      ),
    async closeQuestion(id) {
      const params = { path: { id } };
      await storeThread(
        await readData(api.POST("/questions/{id}/close", { params })),
      );
      discardDraft(getReplyDraftKey(id));
    },
    async removeQuestion(id) {
      await api.DELETE("/questions/{id}", { params: { path: { id } } });
      discardDraft(getReplyDraftKey(id));
      refreshLists();
    },
    async wipe() {
      Object.keys(store.getState().drafts).forEach(discardDraft);
    },
  };
}
