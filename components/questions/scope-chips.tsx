import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chips } from "@/components/ui/chips";
import type { QuestionFilter, QuestionSubject } from "@/lib/questions/question";

export type QuestionScope = "all" | "mine" | "lecture";

interface ScopeChipsProps {
  subject: QuestionSubject;
  value: QuestionScope;
  onChange: (scope: QuestionScope) => void;
}

export function getScopeFilter(
  { courseId, lectureId }: QuestionSubject,
  scope: QuestionScope,
): QuestionFilter {
  if (scope === "lecture") return { courseId, lectureId };
  return scope === "mine" ? { courseId, mine: true } : { courseId };
}

export function ScopeChips({
  subject,
  ...selection
}: Readonly<ScopeChipsProps>): ReactNode {
  const { t } = useTranslation("questions");
  const scopes: QuestionScope[] = subject.lectureId
    ? ["all", "mine", "lecture"]
    : ["all", "mine"];

  return (
    <Chips
      {...selection}
      options={scopes.map((value) => ({
        value,
        label: t(`list.scopes.${value}`),
      }))}
    />
  );
}
