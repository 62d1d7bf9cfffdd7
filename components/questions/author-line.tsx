import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Question, Reply } from "@/lib/questions/question";

const AVATAR_SIZE = 32;

export function AuthorLine({
  post,
}: Readonly<{ post: Question | Reply }>): ReactNode {
  const { t } = useTranslation("questions");
  const { clock, userId } = useAccount();
  const format = useFormat();
  const name = post.authorId ? (post.authorName ?? "") : t("formerStaff");
  const staffRole = "staffRole" in post ? post.staffRole : null;

  return (
    <View className="flex-row items-center gap-2.5">
      {post.authorId ? (
        <Avatar name={name} id={post.authorId} size={AVATAR_SIZE} />
      ) : (
        <Icon name="person-circle" size={AVATAR_SIZE} tone="muted" />
      )}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {post.authorId === userId ? t("you") : name}
        </Text>
        {staffRole && (
          <View className="flex-row items-center gap-1">
            <Icon name="school" size={13} tone="therapy" />
            <Text variant="micro" weight="semibold" tone="therapy">
              {t(`roles.${staffRole}`)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        weight="regular"
        tone="muted"
        className="max-w-[40%]"
      >
        {format.relative(post.createdAt, clock.getTimeMs())}
      </Text>
    </View>
  );
}
