import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import type { Course } from "@/lib/catalogue/course";

interface BuyButtonProps {
  course: Course;
  disabled: boolean;
}

export function BuyButton({ disabled }: Readonly<BuyButtonProps>): ReactNode {
  const { t } = useTranslation("catalogue");

  return (
    <Button
      label={t("course.buy")}
      disabled={disabled}
      onPress={() => showToast(t("course.buyUnavailable"), "info")}
    />
  );
}
