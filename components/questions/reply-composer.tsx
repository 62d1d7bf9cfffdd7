import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { getFieldBorderClass } from "@/components/ui/text-field";
import { TextInput } from "@/components/ui/text-input";
import { useComposer } from "@/hooks/questions/use-composer";
import { useAccount } from "@/hooks/use-account";
import { useThemeColors } from "@/hooks/use-theme-colors";
import type { Thread } from "@/lib/questions/question";
import { getReplyDraftKey } from "@/store/questions/drafts";

import { LengthCounter } from "./length-counter";
import { PostingNotice } from "./posting-notice";

interface ReplyComposerProps {
  thread: Thread;
  autoFocus: boolean;
}

export function ReplyComposer({
  thread,
  autoFocus,
}: Readonly<ReplyComposerProps>): ReactNode {
  const { t } = useTranslation("questions");
  const colors = useThemeColors();
  const { questions, userId } = useAccount();
  const [isFocused, setIsFocused] = useState(false);
  const { draft, length, lengthError, canPost, isPosting, ...composer } =
    useComposer(getReplyDraftKey(thread.id), () =>
      questions.postReply(thread.id),
    );
  const label = t(
    thread.authorId === userId ? "reply.followUpLabel" : "reply.label",
  );

  return (
    <View className="gap-2">
      <PostingNotice error={composer.postError} />
      {lengthError ? <FieldError message={lengthError} /> : null}
      {length > 0 && <LengthCounter length={length} />}
      <View className="flex-row items-end gap-2">
        <View
          className={joinClasses(
            "flex-1 rounded-3xl border-[1.5px] bg-fill",
            getFieldBorderClass(Boolean(lengthError), isFocused),
          )}
        >
          <TextInput
            multiline
            autoFocus={autoFocus}
            aria-label={label}
            placeholder={label}
            value={draft.body}
            onChangeText={(body) => composer.edit({ body })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="max-h-32 min-h-11 px-4 py-2.5"
          />
        </View>
        <Pressable
          aria-label={t("reply.send")}
          aria-busy={isPosting}
          disabled={!canPost || isPosting}
          onPress={composer.post}
          className={joinClasses(
            "size-12 items-center justify-center rounded-full",
            canPost ? "bg-primary" : "bg-track",
          )}
        >
          {isPosting ? (
            <ActivityIndicator aria-hidden color={colors["on-color"]} />
          ) : (
            <Icon name="arrow-up" tone={canPost ? "on-color" : "muted"} />
          )}
        </Pressable>
      </View>
    </View>
  );
}
