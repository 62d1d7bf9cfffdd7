import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Skeleton } from "@/components/ui/skeleton";
import { Text, UserText } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { Question } from "@/lib/questions/question";
import { getThreadRoute } from "@/lib/questions/routes";

import { AuthorLine } from "./author-line";
import { LectureLink } from "./lecture-link";
import { QuestionStatusPill } from "./question-status-pill";

interface QuestionCardProps {
  question: Question;
  courseTitle?: string;
  /** Takes the place of the status. */
  action?: ReactNode;
  onSeek?: (positionSec: number) => void;
}

interface IndicatorProps {
  icon: IconName;
  label: string;
  value?: string;
}

function Indicator({
  icon,
  label,
  value,
}: Readonly<IndicatorProps>): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-row items-center gap-1"
    >
      <Icon name={icon} size={16} tone="muted" />
      {value ? (
        <Text variant="micro" tone="muted">
          {value}
        </Text>
      ) : null}
    </View>
  );
}

export function QuestionCard({
  question,
  courseTitle,
  action,
  onSeek,
}: Readonly<QuestionCardProps>): ReactNode {
  const { t } = useTranslation("questions");
  const format = useFormat();

  return (
    <Card padded={false}>
      <Pressable
        onPress={() => router.push(getThreadRoute(question.id))}
        className="gap-2 px-4 pt-4"
      >
        <AuthorLine post={question} />
        <UserText numberOfLines={4}>{question.body}</UserText>
        {courseTitle ? (
          <Text variant="micro" tone="muted" numberOfLines={1}>
            {courseTitle}
          </Text>
        ) : null}
      </Pressable>
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-2.5 px-4 pb-1">
        <LectureLink question={question} onSeek={onSeek} />
        {question.image && (
          <Indicator icon="image-outline" label={t("image.label")} />
        )}
        {question.replyCount > 0 && (
          <Indicator
            icon="chatbubble-outline"
            label={t("replyCount", { count: question.replyCount })}
            value={format.number(question.replyCount)}
          />
        )}
        <View className="min-h-11 grow items-end justify-center">
          {action ?? <QuestionStatusPill status={question.status} />}
        </View>
      </View>
    </Card>
  );
}

export function QuestionSkeletons(): ReactNode {
  return (
    <View className="gap-2.5">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="size-8 rounded-full" />
            <Skeleton className="h-4 w-1/3" />
          </View>
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-2/3" />
          <Skeleton className="h-5 w-28 rounded-full" />
        </Card>
      ))}
    </View>
  );
}
