import { type ReactNode, useState } from "react";

import { CoursePaymentSheet } from "@/components/payments/course-payment-sheet";
import type { Course } from "@/lib/catalogue/course";

import { AccessActions } from "./access-actions";

export function CourseFooter({
  course,
}: Readonly<{ course: Course }>): ReactNode {
  const [isBuying, setIsBuying] = useState(false);

  // The sheet reports the purchase after the Buy button has been replaced by Continue.
  return (
    <>
      <AccessActions course={course} onBuy={() => setIsBuying(true)} />
      <CoursePaymentSheet
        course={course}
        visible={isBuying}
        onClose={() => setIsBuying(false)}
      />
    </>
  );
}
