import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NotificationOffer } from "@/components/notifications/notification-offer";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { GRADIENTS } from "@/constants/theme";
import { useMarkThreadRead } from "@/hooks/notifications/use-notifications";
import { useThread } from "@/hooks/questions/use-questions";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Thread } from "@/lib/questions/question";

import { NextQuestionButton } from "./next-question-button";
import { QuestionSkeletons } from "./question-card";
import { ReplyComposer } from "./reply-composer";
import { ThreadActions } from "./thread-actions";
import { ThreadContent } from "./thread-content";

interface ThreadFooterProps {
  thread: Thread;
  autoFocus: boolean;
}

function ThreadFooter({
  thread,
  autoFocus,
}: Readonly<ThreadFooterProps>): ReactNode {
  const { t } = useTranslation("questions");
  const { status, canRemove: isStaff } = thread;

  return (
    <>
      {isStaff && status !== "open" && <NextQuestionButton thread={thread} />}
      {thread.canReply ? (
        <ReplyComposer thread={thread} autoFocus={autoFocus} />
      ) : (
        <Notice
          icon={status === "closed" ? "lock-closed" : undefined}
          message={t(status === "closed" ? "thread.closed" : "thread.readOnly")}
        />
      )}
    </>
  );
}

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation("questions");
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const query = useThread(id);
  // A stored copy must not outlive the question's removal or the user's access.
  const isUnavailable = isPermanentRefusal(query.error);
  const thread = isUnavailable ? undefined : query.data;
  useMarkThreadRead(thread);

  return (
    <PageScreen
      title={t("thread.title")}
      scroll={!thread}
      footer={
        thread && (
          <ThreadFooter
            key={id}
            thread={thread}
            autoFocus={focus === "reply"}
          />
        )
      }
    >
      {isUnavailable ? (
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
      ) : (
        <QueryState query={query} skeleton={<QuestionSkeletons />}>
          {(data) => (
            <ThreadContent
              key={id}
              thread={data}
              onRefresh={() => query.refetch()}
              footer={
                <View className="gap-1 pt-2.5">
                  {data.canClose && data.status === "open" && (
                    <NotificationOffer message={t("thread.notifyOffer")} />
                  )}
                  <ThreadActions thread={data} />
                </View>
              }
            />
          )}
        </QueryState>
      )}
    </PageScreen>
  );
}
