import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { PermissionSheet } from "@/components/ui/permission-sheet";
import { useAccount } from "@/hooks/use-account";

import { useAddPasskey } from "./use-add-passkey";

export function PasskeyOffer(): ReactNode {
  const { t } = useTranslation("account");
  const { offer } = useAccount().passkeys;
  const isPending = useStore(offer, (state) => state.isPending);
  const addPasskey = useAddPasskey();

  return (
    <PermissionSheet
      visible={isPending}
      onClose={() => offer.setState({ isPending: false })}
      icon="finger-print"
      title={t("passkeys.offer.title")}
      message={t("passkeys.offer.message")}
      confirmLabel={t("passkeys.add")}
      onConfirm={addPasskey}
    />
  );
}
