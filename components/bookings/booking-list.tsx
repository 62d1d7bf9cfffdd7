import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PersonSkeletons } from "@/components/therapy/person-skeletons";
import type { ButtonAction } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { GRADIENTS } from "@/constants/theme";
import { useTimedRefetch } from "@/hooks/therapy/use-timed-refetch";
import { useAccount } from "@/hooks/use-account";
import { useSheetSubject } from "@/hooks/use-sheet-subject";
import type { BookingPeriod } from "@/lib/therapy/types";
import {
  type BookingListPath,
  getBookingListQuery,
} from "@/services/therapy/queries";

import type { BookingAction } from "./booking-action";
import { BookingCard } from "./booking-card";
import { BookingSheets } from "./booking-sheets";

interface BookingListProps {
  path: BookingListPath;
  period: BookingPeriod;
  header: ReactNode;
  emptyMessage: string;
  emptyAction: ButtonAction;
}

export function BookingList({
  path,
  period,
  header,
  emptyMessage,
  emptyAction,
}: Readonly<BookingListProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const query = useInfiniteQuery(
    getBookingListQuery(useAccount().api, path, period),
  );
  const sheet = useSheetSubject<BookingAction>();
  useTimedRefetch(query, query.data ?? []);

  return (
    <>
      <PaginatedList
        key={period}
        query={query}
        gap={12}
        skeleton={<PersonSkeletons />}
        header={<View className="gap-3 pb-3">{header}</View>}
        empty={
          <EmptyState
            icon="calendar"
            gradient={GRADIENTS.teal}
            title={t(`bookings.${period}.emptyTitle`)}
            message={emptyMessage}
            action={emptyAction}
          />
        }
        renderItem={(booking) => (
          <BookingCard booking={booking} onAction={sheet.open} />
        )}
      />
      <BookingSheets sheet={sheet} />
    </>
  );
}
