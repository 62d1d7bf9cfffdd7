import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { GRADIENTS } from "@/constants/theme";

import type { QuestionScope } from "./scope-chips";

export function NoQuestions({
  scope,
}: Readonly<{ scope: QuestionScope }>): ReactNode {
  const { t } = useTranslation("questions");

  return (
    <EmptyState
      icon="chatbubbles"
      gradient={GRADIENTS.purple}
      title={t(`list.empty.${scope}`)}
      message={t("list.emptyMessage")}
    />
  );
}
