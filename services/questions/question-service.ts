import type { StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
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

export interface QuestionService extends AccountService {
  store: StoreApi<DraftState>;
  editDraft(key: string, changes: Partial<Draft>): void;
  discardDraft(key: string): void;
  /** Posts the subject's draft, which is kept if the request fails. */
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
    if (previous?.image && previous.image.uri !== draft.image?.uri) {
      imagePicker.deleteFile(previous.image);
    }
    if (!isDraftEmpty(draft)) drafts[key] = draft;
    store.setState({ drafts });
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
      api.POST("/uploads", { body: { file: "" }, bodySerializer: () => form }),
    );
    return upload.id;
  }

  async function postDraft(
    key: string,
    send: (draft: Draft) => Promise<Thread>,
  ): Promise<Thread> {
    const draft = { ...getDraft(key) };
    draft.postId ??= random.createId();
    saveDraft(key, draft);
    const thread = await send({ ...draft, body: normalizeBody(draft.body) });
    await storeThread(thread);
    // Text typed during the request remains, without the part that was posted.
    const { body } = getDraft(key);
    if (body.startsWith(draft.body)) {
      saveDraft(key, { body: body.slice(draft.body.length).trimStart() });
    }
    return thread;
  }

  return {
    store,
    discardDraft,
    editDraft: (key, changes) =>
      saveDraft(key, { ...getDraft(key), ...changes, postId: undefined }),
    postQuestion: (subject) =>
      postDraft(getQuestionDraftKey(subject), async (draft) => {
        const body = {
          ...subject,
          id: draft.postId,
          body: draft.body,
          positionSec: draft.positionSec ?? subject.positionSec,
          uploadId: draft.image && (await uploadImage(draft.image)),
        };
        return readData(api.POST("/questions", { body }));
      }),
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
