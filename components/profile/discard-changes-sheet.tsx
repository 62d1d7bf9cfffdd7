import { usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useSheetSubject } from "@/hooks/use-sheet-subject";

/** Asks before the back button, the swipe or Android's back leaves a page with unsaved changes. */
export function DiscardChangesSheet({
  hasChanges,
}: Readonly<{ hasChanges: boolean }>): ReactNode {
  const { t } = useTranslation("profile");
  const blockedNavigation = useSheetSubject<{ repeat(): void }>();
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasChanges && !isDiscarded, blockedNavigation.open);

  return (
    <ConfirmSheet
      destructive
      visible={blockedNavigation.visible}
      onClose={blockedNavigation.onClose}
      onDismissed={() => isDiscarded && blockedNavigation.subject?.repeat()}
      title={t("edit.discard.title")}
      message={t("edit.discard.message")}
      confirmLabel={t("edit.discard.confirm")}
      cancelLabel={t("edit.discard.cancel")}
      onConfirm={() => setIsDiscarded(true)}
    />
  );
}
