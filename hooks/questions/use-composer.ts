import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useHaptics } from "@/hooks/use-haptics";
import { useIsOffline } from "@/hooks/use-is-offline";
import { usePendingAction } from "@/hooks/use-pending-action";
import {
  validateBody,
  MAX_BODY_LENGTH,
  measureBody,
} from "@/lib/questions/body";
import { type Draft, selectDraft } from "@/store/questions/drafts";

export interface Composer {
  draft: Draft;
  length: number;
  lengthError: string | undefined;
  postError: string | undefined;
  canPost: boolean;
  isPosting: boolean;
  edit(changes: Partial<Draft>): void;
  post(): Promise<void>;
}

/** The state of a form for the draft under `draftKey`, which `sendDraft` posts. */
export function useComposer(
  draftKey: string,
  sendDraft: () => Promise<unknown>,
): Composer {
  const { t } = useTranslation("questions");
  const { questions } = useAccount();
  const getErrorMessage = useErrorMessage();
  const haptics = useHaptics();
  const isOffline = useIsOffline();
  const [postError, setPostError] = useState<string>();
  const draft = useStore(questions.store, (state) =>
    selectDraft(state, draftKey),
  );
  const bodyError = validateBody(draft.body);

  const posting = usePendingAction(() => {
    setPostError(undefined);
    return sendDraft().then(haptics.playSuccess, (error: unknown) => {
      haptics.playError();
      setPostError(getErrorMessage(error));
    });
  });

  return {
    draft,
    length: measureBody(draft.body),
    lengthError:
      bodyError === "tooLong"
        ? t("composer.tooLong", { maxLength: MAX_BODY_LENGTH })
        : undefined,
    postError,
    canPost: bodyError === null && !isOffline,
    isPosting: posting.isPending,
    edit(changes) {
      setPostError(undefined);
      questions.editDraft(draftKey, changes);
    },
    post: posting.run,
  };
}
