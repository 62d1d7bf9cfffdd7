import { useInfiniteQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAccount } from "@/hooks/use-account";
import { getPaymentHistoryQuery } from "@/services/payments/queries";

import { PaymentCard } from "./payment-card";

export function PaymentHistoryScreen(): ReactNode {
  const { t } = useTranslation("payments");
  const router = useRouter();
  const query = useInfiniteQuery(getPaymentHistoryQuery(useAccount().api));

  return (
    <PageScreen title={t("history.title")} scroll={false}>
      <PaginatedList
        query={query}
        gap={12}
        skeleton={<SkeletonList rowCount={4} />}
        renderItem={(payment) => <PaymentCard payment={payment} />}
        empty={
          <EmptyState
            icon="receipt"
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
            action={{
              label: t("history.emptyAction"),
              onPress: () => router.dismissTo("/browse"),
            }}
          />
        }
      />
    </PageScreen>
  );
}
