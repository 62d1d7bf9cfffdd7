import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { useAccount } from "@/hooks/use-account";
import { useHaptics } from "@/hooks/use-haptics";

interface EnrolButtonProps {
  courseId: string;
  disabled: boolean;
}

export function EnrolButton({
  courseId,
  disabled,
}: Readonly<EnrolButtonProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const { catalogue } = useAccount();
  const showErrorToast = useErrorToast();
  const haptics = useHaptics();

  async function enrolInCourse(): Promise<void> {
    try {
      await catalogue.enrol(courseId);
      haptics.playSuccess();
      showToast(t("course.enrolSuccess"), "success");
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      label={t("course.enrol")}
      disabled={disabled}
      onPress={enrolInCourse}
    />
  );
}
