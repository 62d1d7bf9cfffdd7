import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServerTimeMs } from "@/hooks/therapy/use-server-time";
import { useFormat } from "@/hooks/use-format";
import { getRefundTerms } from "@/lib/therapy/booking";

import { IconLine } from "./icon-line";

interface RefundTermsProps {
  feeMinor: number;
  refundDeadline: string;
  refundNoticeHours: number;
}

export function RefundTerms({
  feeMinor,
  refundDeadline,
  refundNoticeHours,
}: Readonly<RefundTermsProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const terms = getRefundTerms(feeMinor, refundDeadline, useServerTimeMs());
  const isWarning = terms === "nonRefundable";

  return (
    <IconLine
      icon={isWarning ? "alert-circle-outline" : "shield-checkmark-outline"}
      tone={isWarning ? "warning" : "muted"}
      text={t(`refundTerms.${terms}`, {
        deadline: format.dateTime(refundDeadline),
        hours: refundNoticeHours,
      })}
    />
  );
}
