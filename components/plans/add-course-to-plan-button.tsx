import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { getCourseSelectionRoute } from "@/lib/plans/routes";

export function AddCourseToPlanButton({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("plans");
  const router = useRouter();

  return (
    <Button
      variant="tinted"
      size="small"
      tone="success"
      icon="list-outline"
      label={t("add.toPlan")}
      onPress={() => router.push(getCourseSelectionRoute(courseId))}
      className="grow"
    />
  );
}
