import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useAccount } from "@/hooks/use-account";
import type { SheetSubject } from "@/hooks/use-sheet-subject";

import type { BookingAction, BookingSheetProps } from "./booking-action";
import { BookingHeading } from "./booking-heading";
import { CancelBookingSheet } from "./cancel-booking-sheet";
import { ConfirmBookingSheet } from "./confirm-booking-sheet";

function NoShowSheet({
  booking,
  ...sheetProps
}: Readonly<BookingSheetProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const { bookings } = useAccount();

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={t("noShow.title")}
      message={t("noShow.message")}
      confirmLabel={t("noShow.confirm")}
      onConfirm={() => bookings.markNoShow(booking.id)}
    >
      <Card>
        <BookingHeading booking={booking} />
      </Card>
    </ConfirmSheet>
  );
}

const SHEETS = {
  cancel: CancelBookingSheet,
  confirm: ConfirmBookingSheet,
  noShow: NoShowSheet,
};

export function BookingSheets({
  sheet: { subject, visible, onClose },
}: Readonly<{ sheet: SheetSubject<BookingAction> }>): ReactNode {
  if (!subject) return null;
  const Sheet = SHEETS[subject.type];
  return (
    <Sheet
      // A draft link must not pass to another booking.
      key={subject.booking.id}
      booking={subject.booking}
      visible={visible}
      onClose={onClose}
    />
  );
}
