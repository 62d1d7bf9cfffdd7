import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/row-group";
import { useMe } from "@/hooks/use-me";

import { ExportRow } from "./export-row";
import { FactRow } from "./fact-row";

const CONSEQUENCES = [
  { key: "signOut", icon: "log-out", color: "gray" },
  { key: "erasure", icon: "trash", color: "red" },
  { key: "purchases", icon: "card", color: "orange" },
  { key: "remainder", icon: "archive", color: "indigo" },
  { key: "withdrawal", icon: "arrow-undo", color: "green" },
] as const;

export function DeletionConsequences(): ReactNode {
  const { t } = useTranslation("account");
  const values = { days: useMe().erasureDelayDays };

  return (
    <>
      <RowGroup title={t("deletion.consequences")}>
        {CONSEQUENCES.map(({ key, ...tile }) => (
          <FactRow
            key={key}
            {...tile}
            title={t(`deletion.${key}.title`, values)}
            text={t(`deletion.${key}.text`, values)}
          />
        ))}
      </RowGroup>
      <RowGroup footer={t("export.explanation")}>
        <ExportRow />
      </RowGroup>
    </>
  );
}
