import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Row } from "@/components/ui/row";
import { useServices } from "@/hooks/use-services";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation("profile");
  const { session } = useServices();
  const [openSheet, setOpenSheet] = useState<"confirmation" | "warning" | null>(
    null,
  );
  const [hasPendingChanges, setHasPendingChanges] = useState(false);

  function openConfirmation(): void {
    setHasPendingChanges(false);
    setOpenSheet("confirmation");
  }

  return (
    <>
      <Row
        icon="log-out"
        color="gray"
        label={t("signOut.label")}
        showsChevron={false}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === "confirmation"}
        onClose={() => setOpenSheet(null)}
        onDismissed={() => hasPendingChanges && setOpenSheet("warning")}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.label")}
        onConfirm={async () =>
          setHasPendingChanges((await session.signOut()) === "pendingChanges")
        }
      />
      <ConfirmSheet
        destructive
        visible={openSheet === "warning"}
        onClose={() => setOpenSheet(null)}
        title={t("signOut.pendingTitle")}
        message={t("signOut.pendingMessage")}
        confirmLabel={t("signOut.discard")}
        cancelLabel={t("signOut.stay")}
        onConfirm={() => session.signOut({ discardPendingChanges: true })}
      />
    </>
  );
}
