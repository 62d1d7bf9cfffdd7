import type { StoreApi } from "zustand/vanilla";

import type { PickedImage } from "@/lib/device/image-picker";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { QuestionSubject } from "@/lib/questions/question";
import { createPersistedStore } from "@/store/persisted-store";

export interface Draft {
  body: string;
  image?: PickedImage;
  positionSec?: number;
  /** Set by the first attempt and kept through edits, so that a retry posts once. */
  postId?: string;
  /** The server's copy of `image`, so that a retry does not upload it again. */
  uploadId?: string;
}

export interface DraftState {
  drafts: Record<string, Draft | undefined>;
}

const EMPTY_DRAFT: Draft = { body: "" };

export function createDraftStore(
  storage: KeyValueStorage,
): StoreApi<DraftState> {
  return createPersistedStore<DraftState>(storage, {
    name: "questionDrafts",
    version: 1,
    initialState: { drafts: {} },
  });
}

export function getQuestionDraftKey({
  courseId,
  lectureId = "",
}: QuestionSubject): string {
  return `question:${courseId}:${lectureId}`;
}

export function getReplyDraftKey(questionId: string): string {
  return `reply:${questionId}`;
}

export function selectDraft({ drafts }: DraftState, key: string): Draft {
  return drafts[key] ?? EMPTY_DRAFT;
}

export function isDraftEmpty({ body, image }: Draft): boolean {
  return body === "" && !image;
}
