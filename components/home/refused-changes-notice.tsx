import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/hooks/use-account";
import { selectIsOverRecordLimit, selectRefusedCount } from "@/store/outbox";

export function RefusedChangesNotice(): ReactNode {
  const { t } = useTranslation("home");
  const { outbox } = useAccount();
  const refusedCount = useStore(outbox.store, selectRefusedCount);
  const isOverLimit = useStore(outbox.store, selectIsOverRecordLimit);
  if (refusedCount === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t("refusedChanges.title")}
      message={t(
        isOverLimit ? "refusedChanges.limitMessage" : "refusedChanges.message",
      )}
      action={{
        label: t("refusedChanges.discard"),
        onPress: outbox.discardRefused,
      }}
    />
  );
}
