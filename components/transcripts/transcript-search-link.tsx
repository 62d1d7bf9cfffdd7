import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { getTranscriptSearchRoute } from "@/lib/transcripts/routes";

export function TranscriptSearchLink({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("transcripts");
  const router = useRouter();

  return (
    <Pressable
      aria-label={t("search.title")}
      onPress={() => router.push(getTranscriptSearchRoute(courseId))}
      className="min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-fill px-3.5 py-2"
    >
      <Icon name="search" size={19} tone="muted" />
      <Text tone="muted" className="flex-1">
        {t("search.title")}
      </Text>
    </Pressable>
  );
}
