import { router, useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { PageScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { useComposer } from "@/hooks/questions/use-composer";
import { useSubjectParams } from "@/hooks/questions/use-subject-params";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { getThreadRoute } from "@/lib/questions/routes";
import { getQuestionDraftKey, isDraftEmpty } from "@/store/questions/drafts";

import { ImageField } from "./image-field";
import { LengthCounter } from "./length-counter";
import { PostingNotice } from "./posting-notice";
import { SubjectCard } from "./subject-card";

export function AskScreen(): ReactNode {
  const { t } = useTranslation("questions");
  const format = useFormat();
  const navigation = useNavigation();
  const { questions } = useAccount();
  const subject = useSubjectParams();
  const draftKey = getQuestionDraftKey(subject);
  const composer = useComposer(draftKey, postAndOpenThread);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { draft, edit, isPosting } = composer;
  // A kept draft is about the moment at which it was started.
  const positionSec = draft.positionSec ?? subject.positionSec;

  async function postAndOpenThread(): Promise<void> {
    const thread = await questions.postQuestion(subject);
    showToast(t("ask.posted"));
    if (navigation.isFocused()) router.replace(getThreadRoute(thread.id));
  }

  return (
    <PageScreen
      title={t("ask.title")}
      action={
        !isDraftEmpty(draft) && (
          <IconButton
            icon="trash-outline"
            size={22}
            label={t("ask.discard")}
            disabled={isPosting}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
      footer={
        <>
          <PostingNotice error={composer.postError} />
          <Button
            label={t("ask.post")}
            disabled={!composer.canPost}
            onPress={composer.post}
          />
        </>
      }
    >
      <SubjectCard {...subject} positionSec={positionSec} />
      {subject.positionSec !== undefined &&
        subject.positionSec !== positionSec && (
          <Button
            variant="plain"
            size="small"
            label={t("ask.movePosition", {
              position: format.clock(subject.positionSec),
            })}
            onPress={() => edit({ positionSec: subject.positionSec })}
            className="-my-3"
          />
        )}
      <View className="gap-1.5">
        <TextField
          multiline
          autoFocus
          label={t("ask.label")}
          placeholder={t("ask.placeholder")}
          value={draft.body}
          error={composer.lengthError}
          readOnly={isPosting}
          onChangeText={(body) => edit({ body, positionSec })}
        />
        <LengthCounter length={composer.length} />
      </View>
      <ImageField
        image={draft.image}
        disabled={isPosting}
        onChange={(image) => edit({ image, positionSec })}
      />
      <Text variant="caption" tone="muted">
        {t("ask.audience")}
      </Text>
      <ConfirmSheet
        destructive
        visible={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        title={t("ask.discardTitle")}
        message={t("ask.discardMessage")}
        confirmLabel={t("ask.discard")}
        onConfirm={() => questions.discardDraft(draftKey)}
      />
    </PageScreen>
  );
}
