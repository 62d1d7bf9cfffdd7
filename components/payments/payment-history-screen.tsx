import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BrowsePrompt } from "@/components/catalogue/browse-prompt";
import { PaginatedList } from "@/components/ui/paginated-list";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAccount } from "@/hooks/use-account";
import { getPaymentHistoryQuery } from "@/services/payments/queries";

import { PaymentCard } from "./payment-card";

export function PaymentHistoryScreen(): ReactNode {
  const { t } = useTranslation("payments");
  const query = useInfiniteQuery(getPaymentHistoryQuery(useAccount().api));

  return (
    <PageScreen title={t("history.title")} scroll={false}>
      <PaginatedList
        query={query}
        gap={12}
        skeleton={<SkeletonList rowCount={4} />}
        renderItem={(payment) => <PaymentCard payment={payment} />}
        empty={
          <BrowsePrompt
            icon="receipt"
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
          />
        }
      />
    </PageScreen>
  );
}
