import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useLocalization } from "@/hooks/use-localization";
import type { Payment } from "@/lib/payments/payment";

const STATUS_TONES = {
  pending: "warning",
  succeeded: "success",
  failed: "danger",
  refundPending: "accent",
  refunded: "accent",
} as const;

export function PaymentCard({
  payment,
}: Readonly<{ payment: Payment }>): ReactNode {
  const { t } = useTranslation("payments");
  const localization = useLocalization();
  const { format } = localization;
  const method = useAccount().adapters.paymentMethods.find(
    ({ name }) => name === payment.method,
  );
  const isCourse = payment.kind === "course";
  const status =
    payment.refundStatus === "pending" ? "refundPending" : payment.status;

  return (
    <Card className="flex-row gap-3">
      <IconTile
        icon={isCourse ? "school" : "heart"}
        color={isCourse ? "blue" : "teal"}
        size={40}
      />
      <View className="flex-1">
        <Text weight="semibold">
          {format.localize(payment, "courseTitle") ||
            t(`history.${payment.kind}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {format.details([
            format.date(payment.createdAt),
            method?.getText(localization).title,
          ])}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
          <Text
            weight="bold"
            tone={status === "failed" ? "muted" : "foreground"}
          >
            {format.money(payment.amountMinor, payment.currency)}
          </Text>
          <Pill
            label={t(`history.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
        </View>
      </View>
    </Card>
  );
}
