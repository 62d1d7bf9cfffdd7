import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { PlanEntry } from "@/lib/plans/entries";

export function useEntryTitle(entry: PlanEntry): string {
  const { t } = useTranslation("plans");
  const format = useFormat();
  return entry.lecture
    ? format.localize(entry.lecture, "title")
    : t(`entry.${entry.status}.title`);
}
