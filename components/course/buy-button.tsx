import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckoutButton } from "@/components/payments/checkout-button";
import type { Course } from "@/lib/catalogue/course";

interface BuyButtonProps {
  course: Course;
  disabled: boolean;
  onPress: () => void;
}

export function BuyButton({
  course,
  ...props
}: Readonly<BuyButtonProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  return (
    <CheckoutButton
      {...props}
      item={{ kind: "course", id: course.id }}
      label={t("course.buy")}
    />
  );
}
