import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotificationOffer } from "@/components/notifications/notification-offer";
import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { TabScreen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { GRADIENTS } from "@/constants/theme";
import { useInbox, useInboxSummary } from "@/hooks/questions/use-inbox";
import { useFormat } from "@/hooks/use-format";
import type { InboxFilter, Question } from "@/lib/questions/question";
import { getReplyRoute } from "@/lib/questions/routes";

import { QuestionCard, QuestionSkeletons } from "./question-card";

function ReplyButton({
  question,
}: Readonly<{ question: Question }>): ReactNode {
  const { t } = useTranslation("questions");

  return (
    <Button
      variant="plain"
      size="small"
      label={t("inbox.reply")}
      accessibilityLabel={t("inbox.replyTo", { name: question.authorName })}
      onPress={() => router.push(getReplyRoute(question.id))}
      className="-me-4"
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const format = useFormat();
  const [status, setStatus] = useState<InboxFilter["status"]>("open");
  const [courseId, setCourseId] = useState<string>();
  const query = useInbox({ status, courseId });
  const summary = useInboxSummary();
  const courses = summary.data?.courses ?? [];
  const openCount = (courses.find(({ id }) => id === courseId) ?? summary.data)
    ?.openCount;
  const courseOptions = courses.map((course) => ({
    value: course.id,
    label: format.localize(course, "title"),
  }));
  const hasSeveralCourses = courses.length > 1;
  const emptyKey = summary.data && courses.length === 0 ? "noCourses" : status;

  function refreshInbox(): Promise<unknown> {
    return Promise.all([query.refetch(), summary.refetch()]);
  }

  function renderQuestion(question: Question): ReactNode {
    const course = courseOptions.find(
      ({ value }) => value === question.courseId,
    );
    return (
      <QuestionCard
        question={question}
        courseTitle={hasSeveralCourses && !courseId ? course?.label : undefined}
        action={
          status === "open" ? <ReplyButton question={question} /> : undefined
        }
      />
    );
  }

  return (
    <TabScreen
      title={t("common:tabs.inbox")}
      scroll={false}
      header={
        <>
          <Tabs
            value={status}
            onChange={setStatus}
            options={[
              { value: "open", label: t("status.open"), count: openCount },
              { value: "answered", label: t("status.answered") },
            ]}
          />
          {hasSeveralCourses && (
            <Chips
              value={courseId}
              onChange={setCourseId}
              options={[
                { value: undefined, label: t("inbox.allCourses") },
                ...courseOptions,
              ]}
            />
          )}
        </>
      }
    >
      <PaginatedList
        key={`${status}:${courseId}`}
        query={query}
        gap={10}
        renderItem={renderQuestion}
        onRefresh={refreshInbox}
        header={
          <NotificationOffer
            message={t("inbox.notifyOffer")}
            className="mb-2.5"
          />
        }
        skeleton={<QuestionSkeletons />}
        empty={
          <EmptyState
            icon={emptyKey === "open" ? "checkmark-done" : "chatbubbles"}
            gradient={GRADIENTS.teal}
            title={t(`inbox.empty.${emptyKey}.title`)}
            message={t(`inbox.empty.${emptyKey}.message`)}
            action={{ label: t("inbox.refresh"), onPress: refreshInbox }}
          />
        }
      />
    </TabScreen>
  );
}
