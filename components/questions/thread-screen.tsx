import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NotificationOffer } from "@/components/notifications/notification-offer";
import { Notice } from "@/components/ui/notice";
import { PageScreen } from "@/components/ui/screen";
import { useMarkThreadRead } from "@/hooks/notifications/use-notifications";
import { useThread } from "@/hooks/questions/use-questions";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Thread } from "@/lib/questions/question";

import { NextQuestionButton } from "./next-question-button";
import { ReplyComposer } from "./reply-composer";
import { ThreadActions } from "./thread-actions";
import { ThreadContent } from "./thread-content";
import { ThreadFallback } from "./thread-fallback";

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
  const thread = isPermanentRefusal(query.error) ? undefined : query.data;
  useMarkThreadRead(thread);

  if (!thread) return <ThreadFallback query={query} />;

  return (
    <PageScreen
      key={id}
      title={t("thread.title")}
      scroll={false}
      footer={<ThreadFooter thread={thread} autoFocus={focus === "reply"} />}
    >
      <ThreadContent
        thread={thread}
        onRefresh={() => query.refetch()}
        footer={
          <View className="gap-1 pt-2.5">
            {thread.canClose && thread.status === "open" && (
              <NotificationOffer message={t("thread.notifyOffer")} />
            )}
            <ThreadActions thread={thread} />
          </View>
        }
      />
    </PageScreen>
  );
}
