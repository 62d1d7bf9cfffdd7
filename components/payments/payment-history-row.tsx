import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/row";

export function PaymentHistoryRow(): ReactNode {
  const { t } = useTranslation("payments");
  const router = useRouter();

  return (
    <Row
      icon="receipt"
      color="indigo"
      label={t("history.title")}
      onPress={() => router.push("/payments")}
    />
  );
}
