import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BookingStack } from "@/components/bookings/booking-stack";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { OfflineReason } from "@/components/ui/offline-reason";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { showToast } from "@/components/ui/toast";
import { useBlockingBookings } from "@/hooks/account/use-blocking-bookings";
import { useAccount } from "@/hooks/use-account";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useMe } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import { ApiError } from "@/lib/api/errors";
import { deleteAccount } from "@/services/privacy/delete-account";

import { DeletionConsequences } from "./deletion-consequences";

function isBlockedByBooking(error: unknown): boolean {
  return error instanceof ApiError && error.code === "deletion_blocked";
}

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { session } = useServices();
  const account = useAccount();
  const { erasureDelayDays } = useMe();
  const isOffline = useIsOffline();
  const bookings = useBlockingBookings();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = Boolean(bookings.data?.length);

  async function requestDeletion(): Promise<void> {
    try {
      await deleteAccount(session, account);
    } catch (error) {
      if (!isBlockedByBooking(error)) throw error;
      // A booking was confirmed after the list loaded; the page now shows it.
      await bookings.refetch({ throwOnError: true });
      return;
    }

    showToast(t("deletion.requested", { days: erasureDelayDays }));
  }

  return (
    <PageScreen
      grouped={!isBlocked}
      title={t("deletion.title")}
      onRefresh={bookings.refetch}
      footer={
        <>
          <OfflineReason />
          <Button
            tone="danger"
            label={t("deletion.submit")}
            disabled={isOffline || !bookings.data || isBlocked}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <QueryState
        query={bookings}
        skeleton={<SkeletonList thumbnailClassName="size-8" />}
      >
        {(items) => (
          <>
            {isBlocked ? (
              <Notice
                tone="warning"
                title={t("deletion.blocked.title")}
                message={t("deletion.blocked.message")}
              />
            ) : (
              <DeletionConsequences />
            )}
            <BookingStack bookings={items} />
          </>
        )}
      </QueryState>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("deletion.confirmation.title")}
        message={t("deletion.confirmation.message", {
          days: erasureDelayDays,
        })}
        confirmLabel={t("deletion.confirmation.confirm")}
        onConfirm={requestDeletion}
      />
    </PageScreen>
  );
}
