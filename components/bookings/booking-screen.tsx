import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusPanel } from "@/components/payments/status-panel";
import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { IconLine } from "@/components/therapy/icon-line";
import { RefundTerms } from "@/components/therapy/refund-terms";
import { PageScreen } from "@/components/ui/screen";
import { useBookingParty } from "@/hooks/therapy/use-booking-party";
import { useTimedRefetch } from "@/hooks/therapy/use-timed-refetch";
import { useAccount } from "@/hooks/use-account";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { useSheetSubject } from "@/hooks/use-sheet-subject";
import { getJoinUrl } from "@/lib/therapy/booking";
import { getCheckoutRoute } from "@/lib/therapy/routes";
import type { Booking } from "@/lib/therapy/types";
import { getBookingQuery } from "@/services/therapy/queries";

import type { BookingAction } from "./booking-action";
import { BookingActions } from "./booking-actions";
import { BookingFallback } from "./booking-fallback";
import { BookingFooter } from "./booking-footer";
import { BookingSheets } from "./booking-sheets";
import { BookingStatus } from "./booking-status";
import { JoinLinkCard } from "./join-link-card";
import { SessionSummary } from "./session-summary";

interface BookingScreenProps {
  bookingId: string;
  isNew: boolean;
}

function BookingNotes({ booking }: Readonly<{ booking: Booking }>): ReactNode {
  const { t } = useTranslation("therapy");
  const { viewerRole } = useBookingParty(booking);
  const { cancelledBy } = booking;

  if (cancelledBy) {
    const canceller = cancelledBy === viewerRole ? "viewer" : cancelledBy;
    return (
      <IconLine
        icon="close-circle-outline"
        text={t(`cancelledBy.${canceller}`)}
      />
    );
  }
  if (viewerRole !== "student" || !booking.canCancel) return null;
  return (
    <View className="gap-1.5">
      {booking.acceptedAt && (
        <IconLine icon="checkmark-done" text={t("booking.accepted")} />
      )}
      <RefundTerms {...booking} />
    </View>
  );
}

export function BookingScreen({
  bookingId,
  isNew,
}: Readonly<BookingScreenProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const refreshAccount = useRefreshAccount();
  const query = useQuery(getBookingQuery(useAccount().api, bookingId));
  const sheet = useSheetSubject<BookingAction>();
  const booking = query.data;
  useTimedRefetch(query, booking ? [booking] : []);

  if (!booking) return <BookingFallback query={query} />;
  if (booking.status === "pending_payment")
    return <Redirect href={getCheckoutRoute(bookingId)} />;

  const isConfirmation = isNew && booking.status === "confirmed";
  return (
    <PageScreen
      title={isConfirmation ? undefined : t("session")}
      onRefresh={refreshAccount}
      footer={
        <BookingFooter booking={booking} isConfirmation={isConfirmation} />
      }
    >
      {isConfirmation ? (
        <StatusPanel
          tone="therapy"
          icon="checkmark"
          title={t("booking.bookedTitle")}
          message={t("booking.bookedMessage")}
        />
      ) : (
        <BookingStatus booking={booking} />
      )}
      <SessionSummary booking={booking} />
      {booking.status === "confirmed" && (
        <JoinLinkCard url={getJoinUrl(booking)} />
      )}
      <BookingNotes booking={booking} />
      {!isConfirmation && (
        <BookingActions
          booking={booking}
          placement="screen"
          onAction={sheet.open}
        />
      )}

      <EmergencyNotice />
      <BookingSheets sheet={sheet} />
    </PageScreen>
  );
}
