import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { OfflineReason } from "@/components/ui/offline-reason";
import { useIsOffline } from "@/hooks/use-is-offline";
import { getJoinUrl, isAwaitingAcceptance } from "@/lib/therapy/booking";
import type { Booking } from "@/lib/therapy/types";

import type { BookingAction } from "./booking-action";
import { JoinButton } from "./join-button";

interface BookingActionsProps {
  booking: Booking;
  /** The booking's own screen has Join in its footer, and offers to change the link. */
  placement: "card" | "screen";
  onAction: (action: BookingAction) => void;
}

/** The buttons that the server permits for this viewer. */
export function BookingActions({
  booking,
  placement,
  onAction,
}: Readonly<BookingActionsProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const disabled = useIsOffline();
  const isUnaccepted = isAwaitingAcceptance(booking);
  const joinUrl = placement === "card" && !isUnaccepted && getJoinUrl(booking);
  const getButtonProps = (type: BookingAction["type"]) =>
    ({
      size: "small",
      className: "grow",
      disabled,
      onPress: () => onAction({ type, booking }),
    }) as const;

  if (booking.status !== "confirmed" && !booking.canMarkNoShow) return null;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {joinUrl ? <JoinButton url={joinUrl} size="small" /> : null}
        {isUnaccepted && (
          <Button
            {...getButtonProps("confirm")}
            tone="therapy"
            icon="checkmark"
            label={t("confirm.open")}
          />
        )}
        {placement === "screen" && booking.canConfirm && !isUnaccepted && (
          <Button
            {...getButtonProps("confirm")}
            tone="therapy"
            variant="tinted"
            label={t("confirm.changeLink")}
          />
        )}
        {booking.canMarkNoShow && (
          <Button
            {...getButtonProps("noShow")}
            tone="warning"
            variant="tinted"
            label={t("noShow.open")}
          />
        )}
        {booking.canCancel && (
          <Button
            {...getButtonProps("cancel")}
            tone="danger"
            variant="tinted"
            label={t("cancel.open")}
          />
        )}
      </View>
      {(booking.canCancel || booking.canMarkNoShow) && (
        <OfflineReason message={t("offline.change")} />
      )}
    </>
  );
}
