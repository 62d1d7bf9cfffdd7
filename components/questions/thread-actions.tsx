import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { Thread } from "@/lib/questions/question";

type ThreadAction = "close" | "remove";

export function ThreadActions({
  thread,
}: Readonly<{ thread: Thread }>): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const { questions } = useAccount();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const [action, setAction] = useState<ThreadAction | null>(null);

  function requestConfirmation(nextAction: ThreadAction): void {
    if (isOffline) showToast(t("common:offline.actionDisabled"), "info");
    else setAction(nextAction);
  }

  async function removeAndGoBack(): Promise<void> {
    await questions.removeQuestion(thread.id);
    showToast(t("remove.done"));
    goBack();
  }

  return (
    <>
      {thread.canClose && (
        <Button
          variant="plain"
          size="small"
          icon="lock-closed-outline"
          label={t("close.action")}
          onPress={() => requestConfirmation("close")}
        />
      )}
      {thread.canRemove && (
        <Button
          variant="plain"
          size="small"
          tone="danger"
          icon="trash-outline"
          label={t("remove.action")}
          onPress={() => requestConfirmation("remove")}
        />
      )}
      <ConfirmSheet
        visible={action === "close"}
        onClose={() => setAction(null)}
        title={t("close.title")}
        message={t("close.message")}
        confirmLabel={t("close.confirm")}
        onConfirm={() => questions.closeQuestion(thread.id)}
      />
      <ConfirmSheet
        destructive
        visible={action === "remove"}
        onClose={() => setAction(null)}
        title={t("remove.title")}
        message={t("remove.message")}
        confirmLabel={t("common:actions.remove")}
        onConfirm={removeAndGoBack}
      />
    </>
  );
}
