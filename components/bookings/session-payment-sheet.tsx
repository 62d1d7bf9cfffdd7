import type { ReactNode } from "react";

import { PaymentSheet } from "@/components/payments/payment-sheet";
import { Avatar } from "@/components/ui/avatar";
import type { SheetProps } from "@/components/ui/bottom-sheet";
import type { PaymentCredentials } from "@/hooks/payments/use-payment-form";
import { useBookingParty } from "@/hooks/therapy/use-booking-party";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { PaymentItem } from "@/lib/payments/payment";
import type { Booking } from "@/lib/therapy/types";

interface SessionPaymentSheetProps extends Omit<SheetProps, "title"> {
  booking: Booking;
  item: PaymentItem;
  /** Holds the slot again, or returns the running hold. */
  holdSlot: () => Promise<Booking>;
}

export function SessionPaymentSheet({
  booking,
  item,
  holdSlot,
  ...sheetProps
}: Readonly<SessionPaymentSheetProps>): ReactNode {
  const format = useFormat();
  const { payments } = useAccount();
  const { name, avatarId } = useBookingParty(booking);

  async function payForSession(credentials: PaymentCredentials): Promise<void> {
    // A failed payment ends the hold, and the hold can expire while the sheet is open.
    const hold = await holdSlot();
    await payments.pay(item, {
      ...credentials,
      bookingId: hold.id,
      expectedAmountMinor: booking.feeMinor,
    });
  }

  return (
    <PaymentSheet
      {...sheetProps}
      item={item}
      tone="therapy"
      order={{
        image: <Avatar name={name} id={avatarId} size={48} />,
        title: name,
        subtitle: format.dateTime(booking.startAt),
        price: format.money(booking.feeMinor, booking.currency),
      }}
      onPay={payForSession}
    />
  );
}
