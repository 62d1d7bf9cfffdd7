import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { QueryState } from "@/components/ui/query-state";
import { useQuestions } from "@/hooks/questions/use-questions";
import type { QuestionSubject } from "@/lib/questions/question";
import { getQuestionListRoute } from "@/lib/questions/routes";

import { NoQuestions } from "./no-questions";
import { QuestionCard, QuestionSkeletons } from "./question-card";
import { getScopeFilter, type QuestionScope } from "./scope-chips";

interface QuestionPreviewProps {
  subject: QuestionSubject;
  scope: QuestionScope;
  onSeek?: (positionSec: number) => void;
}

const PREVIEW_COUNT = 5;

/** The newest questions as plain views, for a screen that already scrolls. */
export function QuestionPreview({
  subject,
  scope,
  onSeek,
}: Readonly<QuestionPreviewProps>): ReactNode {
  const { t } = useTranslation("questions");
  const query = useQuestions(getScopeFilter(subject, scope));

  return (
    <QueryState query={query} skeleton={<QuestionSkeletons />}>
      {(questions) => (
        <View className="gap-2.5">
          {questions.length === 0 && <NoQuestions scope={scope} />}
          {questions.slice(0, PREVIEW_COUNT).map((question) => (
            <QuestionCard
              key={question.id}
              question={question}
              onSeek={onSeek}
            />
          ))}
          {(questions.length > PREVIEW_COUNT || scope === "lecture") && (
            <Button
              variant="plain"
              size="small"
              label={t("list.seeAll")}
              onPress={() => router.push(getQuestionListRoute(subject))}
            />
          )}
        </View>
      )}
    </QueryState>
  );
}
