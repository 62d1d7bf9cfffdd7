import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { GRADIENTS } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useMe } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import { getErasureDate } from "@/lib/account/erasure";

/** Stands between sign-in and the app while the account awaits erasure. */
export function WithdrawalScreen(): ReactNode {
  const { t } = useTranslation("account");
  const format = useFormat();
  const { session } = useServices();
  const { privacy } = useAccount();
  const { deletionRequestedAt, erasureDelayDays } = useMe();
  const showError = useErrorToast();
  if (!deletionRequestedAt) return null;

  return (
    <Screen
      footer={
        <>
          <Button
            label={t("withdrawal.keep")}
            onPress={() =>
              privacy
                .withdrawDeletion()
                .then(() => showToast(t("withdrawal.kept")), showError)
            }
          />
          <Button
            variant="plain"
            tone="danger"
            label={t("withdrawal.signOut")}
            onPress={() => session.signOut({ discardPendingChanges: true })}
          />
        </>
      }
    >
      <EmptyState
        icon="hourglass"
        gradient={GRADIENTS.orange}
        title={t("withdrawal.title")}
        message={t("withdrawal.message", {
          date: format.date(
            getErasureDate(deletionRequestedAt, erasureDelayDays),
          ),
        })}
      />
    </Screen>
  );
}
