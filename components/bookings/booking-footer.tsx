import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useBookingParty } from "@/hooks/therapy/use-booking-party";
import { getJoinUrl } from "@/lib/therapy/booking";
import { getTherapistRoute } from "@/lib/therapy/routes";
import type { Booking } from "@/lib/therapy/types";

import { JoinButton } from "./join-button";

interface BookingFooterProps {
  booking: Booking;
  isConfirmation: boolean;
}

export function BookingFooter({
  booking,
  isConfirmation,
}: Readonly<BookingFooterProps>): ReactNode {
  const { t } = useTranslation(["therapy", "common"]);
  const router = useRouter();
  const { viewerRole } = useBookingParty(booking);
  const joinUrl = getJoinUrl(booking);

  if (booking.status !== "confirmed") {
    return (
      viewerRole === "student" && (
        <Button
          tone="therapy"
          label={t("booking.bookAgain")}
          onPress={() => router.push(getTherapistRoute(booking.therapist))}
        />
      )
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {joinUrl ? <JoinButton url={joinUrl} size="large" /> : null}
      {isConfirmation && (
        <Button
          tone="therapy"
          variant="tinted"
          className="grow"
          label={t("common:actions.done")}
          onPress={() => router.dismissTo("/")}
        />
      )}
    </View>
  );
}
