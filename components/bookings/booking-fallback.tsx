import type { UseQueryResult } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { GRADIENTS } from "@/constants/theme";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Booking } from "@/lib/therapy/types";

/** The screen of a booking that has not loaded. */
export function BookingFallback({
  query,
}: Readonly<{ query: UseQueryResult<Booking> }>): ReactNode {
  const { t } = useTranslation("therapy");
  const router = useRouter();

  return (
    <PageScreen title={t("session")}>
      {isPermanentRefusal(query.error) ? (
        <EmptyState
          icon="calendar"
          gradient={GRADIENTS.teal}
          title={t("errors.booking_not_found")}
          action={{
            label: t("bookings.title"),
            onPress: () => router.dismissTo("/bookings"),
          }}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={<Skeleton className="h-52 rounded-2xl" />}
        >
          {() => null}
        </QueryState>
      )}
      <EmergencyNotice />
    </PageScreen>
  );
}
