import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";

export function NoLectureNotes(): ReactNode {
  const { t } = useTranslation("notes");
  return (
    <Notice
      tone="warning"
      icon="bulb-outline"
      title={t("empty.title")}
      message={t("empty.lecture")}
    />
  );
}
