import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import type { Question } from "@/lib/questions/question";

const STATUS_STYLES = {
  open: { tone: "warning", icon: "time" },
  answered: { tone: "success", icon: "checkmark-circle" },
  closed: { tone: "neutral", icon: "lock-closed" },
} as const;

export function QuestionStatusPill({
  status,
}: Readonly<Pick<Question, "status">>): ReactNode {
  const { t } = useTranslation("questions");
  return <Pill {...STATUS_STYLES[status]} label={t(`status.${status}`)} />;
}
