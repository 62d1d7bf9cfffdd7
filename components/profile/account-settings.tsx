import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExportRow } from "@/components/account/export-row";
import { PaymentHistoryRow } from "@/components/payments/payment-history-row";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useMe } from "@/hooks/use-me";

import { SignOutRow } from "./sign-out-row";

export function AccountSettings(): ReactNode {
  const { t } = useTranslation(["profile", "account"]);
  const router = useRouter();
  const { email } = useMe();

  return (
    <>
      <RowGroup title={t("groups.account")}>
        <Row
          icon="key"
          color="orange"
          label={t("account:security")}
          onPress={() => router.push("/account/security")}
        />
        <PaymentHistoryRow />
        <ExportRow />
        <Row
          icon="information-circle"
          color="blue"
          label={t("account:about.title")}
          onPress={() => router.push("/account/about")}
        />
      </RowGroup>
      <RowGroup footer={t("signedInAs", { email })}>
        <SignOutRow />
        <Row
          destructive
          icon="trash"
          label={t("account:deletion.title")}
          onPress={() => router.push("/account/deletion")}
        />
      </RowGroup>
    </>
  );
}
