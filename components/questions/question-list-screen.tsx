import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { PageScreen } from "@/components/ui/screen";
import { GRADIENTS } from "@/constants/theme";
import { useQuestions } from "@/hooks/questions/use-questions";
import { useSubjectParams } from "@/hooks/questions/use-subject-params";
import { isPermanentRefusal } from "@/lib/api/errors";
import { getCourseRoute } from "@/lib/catalogue/routes";
import { getAskRoute } from "@/lib/questions/routes";

import { NoQuestions } from "./no-questions";
import { QuestionCard, QuestionSkeletons } from "./question-card";
import { getScopeFilter, type QuestionScope, ScopeChips } from "./scope-chips";

export function QuestionListScreen(): ReactNode {
  const { t } = useTranslation("questions");
  const subject = useSubjectParams();
  const [scope, setScope] = useState<QuestionScope>("all");
  const query = useQuestions(getScopeFilter(subject, scope));

  // A stored list must not outlive the user's access.
  if (isPermanentRefusal(query.error)) {
    return (
      <PageScreen title={t("title")}>
        <EmptyState
          icon="lock-closed"
          gradient={GRADIENTS.purple}
          title={t("list.locked.title")}
          message={t("list.locked.message")}
          action={{
            label: t("list.locked.action"),
            onPress: () => router.replace(getCourseRoute(subject.courseId)),
          }}
        />
      </PageScreen>
    );
  }

  return (
    <PageScreen
      title={t("title")}
      scroll={false}
      header={
        <ScopeChips subject={subject} value={scope} onChange={setScope} />
      }
      footer={
        <Button
          icon="add"
          label={t("ask.title")}
          onPress={() => router.push(getAskRoute(subject))}
        />
      }
    >
      <PaginatedList
        key={scope}
        query={query}
        gap={10}
        renderItem={(question) => <QuestionCard question={question} />}
        skeleton={<QuestionSkeletons />}
        empty={<NoQuestions scope={scope} />}
      />
    </PageScreen>
  );
}
