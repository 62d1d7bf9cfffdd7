import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { useBookingParty } from "@/hooks/therapy/use-booking-party";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { getBookingQuery } from "@/services/therapy/queries";

import type { BookingSheetProps } from "./booking-action";
import { BookingHeading } from "./booking-heading";

export function CancelBookingSheet({
  booking: listedBooking,
  ...sheetProps
}: Readonly<BookingSheetProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const { api, bookings } = useAccount();
  // The refund deadline may have passed since the list was loaded.
  const { data: latestBooking } = useQuery({
    ...getBookingQuery(api, listedBooking.id),
    enabled: sheetProps.visible,
  });
  const booking = latestBooking?.canCancel ? latestBooking : listedBooking;
  const { viewerRole } = useBookingParty(booking);
  const terms = booking.isRefundable ? "refund" : "noRefund";
  const amount = format.money(booking.feeMinor, booking.currency);

  async function cancelBooking(): Promise<void> {
    const { refundStatus } = await bookings.cancel(booking);
    showToast(t(`cancel.done.${refundStatus}`));
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={t("cancel.title")}
      message={t(`cancel.message.${viewerRole}`)}
      confirmLabel={t("cancel.confirm")}
      cancelLabel={t("cancel.keep")}
      onConfirm={cancelBooking}
    >
      <Card>
        <BookingHeading booking={booking} />
      </Card>
      {booking.feeMinor > 0 && (
        <Notice
          tone={booking.isRefundable ? "success" : "warning"}
          icon={booking.isRefundable ? "arrow-undo-circle" : undefined}
          title={t(`cancel.${terms}.title`)}
          message={
            booking.isRefundable
              ? t(`cancel.refund.${viewerRole}`, { amount })
              : t("cancel.noRefund.message", {
                  amount,
                  hours: booking.refundNoticeHours,
                })
          }
        />
      )}
    </ConfirmSheet>
  );
}
