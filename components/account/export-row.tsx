import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";

import { ActionRow } from "./action-row";

export function ExportRow(): ReactNode {
  const { t } = useTranslation("account");
  const { privacy } = useAccount();

  return (
    <ActionRow
      icon="share"
      color="teal"
      label={t("export.label")}
      onPress={privacy.shareExport}
    />
  );
}
