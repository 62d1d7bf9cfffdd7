import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { GRADIENTS } from "@/constants/theme";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Thread } from "@/lib/questions/question";

import { QuestionSkeletons } from "./question-card";

/** The screen of a thread, or of its image, that has not loaded or does not exist. */
export function ThreadFallback({
  query,
}: Readonly<{ query: UseQueryResult<Thread> }>): ReactNode {
  const { t } = useTranslation("questions");
  const unavailableState = (
    <EmptyState
      icon="chatbubble-ellipses"
      gradient={GRADIENTS.purple}
      title={t("thread.goneTitle")}
      message={t("thread.goneMessage")}
      action={{
        label: t("thread.goHome"),
        onPress: () => router.dismissTo("/"),
      }}
    />
  );

  return (
    <PageScreen title={t("thread.title")}>
      {isPermanentRefusal(query.error) ? (
        unavailableState
      ) : (
        <QueryState query={query} skeleton={<QuestionSkeletons />}>
          {() => unavailableState}
        </QueryState>
      )}
    </PageScreen>
  );
}
