import { useQuery } from "@tanstack/react-query";
import { Redirect, useNavigation, useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CheckoutButton } from "@/components/payments/checkout-button";
import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { FeeBar } from "@/components/therapy/fee-bar";
import { IconLine } from "@/components/therapy/icon-line";
import { RefundTerms } from "@/components/therapy/refund-terms";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { PageScreen } from "@/components/ui/screen";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { usePaymentState } from "@/hooks/payments/use-payment-state";
import { useServerTimeMs } from "@/hooks/therapy/use-server-time";
import { useAccount } from "@/hooks/use-account";
import { useIsOffline } from "@/hooks/use-is-offline";
import { isPaymentUnresolved, type PaymentItem } from "@/lib/payments/payment";
import { getHoldRemainingSec } from "@/lib/therapy/booking";
import { getBookingRoute, getTherapistRoute } from "@/lib/therapy/routes";
import type { Booking } from "@/lib/therapy/types";
import { getBookingQuery } from "@/services/therapy/queries";

import { BookingFallback } from "./booking-fallback";
import { HoldCountdown } from "./hold-countdown";
import { SessionPaymentSheet } from "./session-payment-sheet";
import { SessionSummary } from "./session-summary";

interface CheckoutProps {
  booking: Booking;
  slotId: string;
}

function Checkout({ booking, slotId }: Readonly<CheckoutProps>): ReactNode {
  const { t } = useTranslation(["therapy", "payments"]);
  const router = useRouter();
  const navigation = useNavigation();
  const { bookings } = useAccount();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const [sheetPhase, setSheetPhase] = useState<"open" | "closing" | "closed">(
    "closed",
  );
  const item: PaymentItem = { kind: "slot", id: slotId };
  const isPaying = isPaymentUnresolved(usePaymentState(item));
  const remainingSec = getHoldRemainingSec(booking, useServerTimeMs(1_000));
  const isHeld = remainingSec > 0;
  const isBooked = booking.status === "confirmed";
  const hasHoldEnded = !isHeld && !isPaying && !isBooked;

  // iOS cannot replace a screen while that screen presents a sheet.
  if (isBooked && sheetPhase === "closed") {
    return <Redirect href={getBookingRoute(booking.id, true)} />;
  }

  async function holdSlot(): Promise<Booking> {
    const hold = await bookings.holdSlot(slotId);
    if (navigation.isFocused()) router.setParams({ id: hold.id });
    return hold;
  }

  async function releaseSlot(): Promise<void> {
    await bookings.releaseSlot(slotId);
    if (navigation.isFocused())
      router.dismissTo(getTherapistRoute(booking.therapist));
  }

  function renderPrimaryButton(): ReactNode {
    const props = { tone: "therapy", disabled: isOffline } as const;
    if (hasHoldEnded) {
      return (
        <Button
          {...props}
          label={t("hold.renew")}
          onPress={() => holdSlot().catch(showError)}
        />
      );
    }
    return booking.feeMinor === 0 ? (
      <Button
        {...props}
        label={t("checkout.bookFree")}
        onPress={() => bookings.bookFreeSlot(slotId).catch(showError)}
      />
    ) : (
      <CheckoutButton
        {...props}
        item={item}
        label={t("checkout.pay")}
        onPress={() => setSheetPhase("open")}
      />
    );
  }

  return (
    <PageScreen
      title={t("checkout.title")}
      footer={<FeeBar session={booking}>{renderPrimaryButton()}</FeeBar>}
    >
      {isPaying && (
        <Notice
          icon="time"
          title={t("payments:states.pending.title")}
          message={t("payments:states.pending.slot")}
        />
      )}
      {isHeld && (
        <HoldCountdown
          remainingSec={remainingSec}
          durationSec={booking.holdDurationMin * 60}
        />
      )}
      {hasHoldEnded && (
        <Notice
          tone="warning"
          icon="hourglass"
          title={t("hold.endedTitle")}
          message={t("hold.endedMessage")}
        />
      )}
      <SessionSummary booking={booking} />
      <View className="gap-1.5">
        <RefundTerms {...booking} />
        <IconLine icon="lock-closed-outline" text={t("checkout.privacy")} />
      </View>
      <EmergencyNotice />
      {!isPaying && !isBooked && (
        <Button
          variant="plain"
          size="small"
          tone="therapy"
          label={t("hold.release")}
          disabled={isOffline}
          onPress={() => releaseSlot().catch(showError)}
        />
      )}
      <SessionPaymentSheet
        booking={booking}
        item={item}
        holdSlot={holdSlot}
        visible={sheetPhase === "open"}
        onClose={() => setSheetPhase("closing")}
        onDismissed={() => setSheetPhase("closed")}
      />
    </PageScreen>
  );
}

export function CheckoutScreen({
  bookingId,
}: Readonly<{ bookingId: string }>): ReactNode {
  const query = useQuery(getBookingQuery(useAccount().api, bookingId));
  const booking = query.data;

  if (!booking) return <BookingFallback query={query} />;
  // The therapist removed the slot after its hold had ended.
  if (!booking.slotId) return <Redirect href="/therapists" />;
  return <Checkout booking={booking} slotId={booking.slotId} />;
}
