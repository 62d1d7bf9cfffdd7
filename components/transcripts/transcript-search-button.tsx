import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { getTranscriptSearchRoute } from "@/lib/transcripts/routes";

export function TranscriptSearchButton({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("transcripts");
  const router = useRouter();

  return (
    <IconButton
      variant="filled"
      icon="search"
      size={22}
      label={t("search.title")}
      onPress={() => router.push(getTranscriptSearchRoute(courseId))}
    />
  );
}
