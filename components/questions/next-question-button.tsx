import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useInbox } from "@/hooks/questions/use-inbox";
import type { Thread } from "@/lib/questions/question";
import { getReplyRoute } from "@/lib/questions/routes";

/** Leads staff to the oldest open question, preferring the same course. */
export function NextQuestionButton({
  thread,
}: Readonly<{ thread: Thread }>): ReactNode {
  const { t } = useTranslation("questions");
  const others = useInbox({ status: "open" }).data?.filter(
    ({ id }) => id !== thread.id,
  );
  const next =
    others?.find(({ courseId }) => courseId === thread.courseId) ?? others?.[0];
  if (!next) return null;

  return (
    <Button
      variant="tinted"
      size="small"
      icon="arrow-forward"
      label={t("inbox.next")}
      onPress={() => router.replace(getReplyRoute(next.id))}
    />
  );
}
