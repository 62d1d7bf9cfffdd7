import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { getCourseSelectionRoute } from "@/lib/plans/routes";

export function AddCourseToPlanButton({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("plans");
  const router = useRouter();

  return (
    <IconButton
      variant="filled"
      size={22}
      icon="list-outline"
      label={t("add.toPlan")}
      onPress={() => router.push(getCourseSelectionRoute(courseId))}
    />
  );
}
