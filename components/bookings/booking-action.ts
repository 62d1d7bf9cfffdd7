import type { SheetProps } from "@/components/ui/bottom-sheet";
import type { Booking } from "@/lib/therapy/types";

export interface BookingAction {
  type: "cancel" | "confirm" | "noShow";
  booking: Booking;
}

/** The props of the sheet that completes an action. */
export interface BookingSheetProps extends Pick<
  SheetProps,
  "visible" | "onClose"
> {
  booking: Booking;
}
