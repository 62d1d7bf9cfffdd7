import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PaginatedList } from "@/components/ui/paginated-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { useTimedRefetch } from "@/hooks/therapy/use-timed-refetch";
import { useAccount } from "@/hooks/use-account";
import { useSheetSubject } from "@/hooks/use-sheet-subject";
import type { BookingPeriod } from "@/lib/therapy/types";
import {
  type BookingListPath,
  getBookingListQuery,
} from "@/services/therapy/queries";

import { BookingCard } from "./booking-card";
import { type BookingAction, BookingSheets } from "./booking-sheets";

interface BookingListProps {
  path: BookingListPath;
  period: BookingPeriod;
  header: ReactNode;
  emptyState: ReactNode;
}

export function BookingList({
  path,
  period,
  header,
  emptyState,
}: Readonly<BookingListProps>): ReactNode {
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
        skeleton={
          <SkeletonList
            rowCount={4}
            thumbnailClassName="size-12 rounded-full"
          />
        }
        header={<View className="gap-3 pb-3">{header}</View>}
        empty={emptyState}
        renderItem={(booking) => (
          <BookingCard booking={booking} onAction={sheet.open} />
        )}
      />
      <BookingSheets sheet={sheet} />
    </>
  );
}
