import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CourseCover } from "@/components/course/course-cover";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Course } from "@/lib/catalogue/course";
import type { PaymentItem } from "@/lib/payments/payment";

import { PaymentSheet } from "./payment-sheet";

interface CoursePaymentSheetProps {
  course: Course;
  visible: boolean;
  onClose: () => void;
}

/** Mount it outside the Buy button, which a successful payment removes. */
export function CoursePaymentSheet({
  course,
  ...sheetProps
}: Readonly<CoursePaymentSheetProps>): ReactNode {
  const { t } = useTranslation("common");
  const format = useFormat();
  const { payments } = useAccount();
  const item: PaymentItem = { kind: "course", id: course.id };

  return (
    <PaymentSheet
      {...sheetProps}
      item={item}
      order={{
        image: (
          <CourseCover
            course={course}
            iconSize={22}
            className="size-12 rounded-xl"
          />
        ),
        title: format.localize(course, "title"),
        subtitle: format.details([
          format.localize(course, "lecturerName"),
          t("lectureCount", { count: course.lectureCount }),
        ]),
        price: format.money(course.priceMinor, course.currency),
      }}
      onPay={(credentials) =>
        payments.pay(item, {
          ...credentials,
          courseId: course.id,
          expectedAmountMinor: course.priceMinor,
        })
      }
    />
  );
}
