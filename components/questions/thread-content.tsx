import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Divider } from "@/components/ui/divider";
import { List } from "@/components/ui/list";
import { Pressable } from "@/components/ui/pressable";
import { Text, UserText } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { Reply, Thread } from "@/lib/questions/question";
import { getImageRoute } from "@/lib/questions/routes";

import { AuthorLine } from "./author-line";
import { LectureLink } from "./lecture-link";
import { QuestionImage } from "./question-image";
import { QuestionStatusPill } from "./question-status-pill";

interface ThreadContentProps {
  thread: Thread;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
}

function ReplyCard({ reply }: Readonly<{ reply: Reply }>): ReactNode {
  return (
    <View
      className={joinClasses(
        "gap-2 rounded-2xl p-4",
        reply.staffRole ? "bg-therapy-soft" : "bg-fill",
      )}
    >
      <AuthorLine post={reply} />
      <UserText selectable>{reply.body}</UserText>
    </View>
  );
}

function ThreadHeader({ thread }: Readonly<{ thread: Thread }>): ReactNode {
  const { t } = useTranslation("questions");
  const format = useFormat();
  const { course, lecture, imageUrl, replies } = thread;

  return (
    <View className="gap-2.5 pb-2.5">
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {format.details([
          format.localize(course, "title"),
          lecture ? format.localize(lecture, "title") : "",
        ])}
      </Text>
      <AuthorLine post={thread} />
      <UserText selectable variant="section" weight="medium">
        {thread.body}
      </UserText>
      {imageUrl ? (
        <Pressable
          aria-label={t("image.open")}
          onPress={() => router.push(getImageRoute(thread.id))}
          className="h-52 overflow-hidden rounded-2xl border border-border bg-fill"
        >
          <QuestionImage url={imageUrl} contentFit="cover" />
        </Pressable>
      ) : null}
      <View className="-my-1 min-h-11 flex-row flex-wrap content-center items-center gap-x-2">
        <QuestionStatusPill status={thread.status} />
        <LectureLink question={thread} />
      </View>
      <Divider />
      {replies.length > 0 && (
        <Text role="heading" variant="caption" weight="semibold" tone="muted">
          {t("replyCount", { count: replies.length })}
        </Text>
      )}
      {replies.length === 0 && thread.status !== "closed" && (
        <Text tone="muted" align="center" className="py-4">
          {t("thread.noReplies")}
        </Text>
      )}
    </View>
  );
}

export function ThreadContent({
  thread,
  footer,
  onRefresh,
}: Readonly<ThreadContentProps>): ReactNode {
  const listRef = useRef<FlashListRef<Reply>>(null);
  const initialReplyCount = useRef(thread.replyCount);

  useEffect(() => {
    if (thread.replyCount > initialReplyCount.current) {
      listRef.current?.scrollToEnd();
    }
  }, [thread.replyCount]);

  return (
    <List
      ref={listRef}
      data={thread.replies}
      gap={10}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReplyCard reply={item} />}
      onRefresh={onRefresh}
      ListHeaderComponent={<ThreadHeader thread={thread} />}
      ListFooterComponent={<>{footer}</>}
    />
  );
}
