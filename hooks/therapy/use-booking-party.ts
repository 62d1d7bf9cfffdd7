import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Booking } from "@/lib/therapy/types";

export interface BookingParty {
  viewerRole: "student" | "therapist";
  /** The other person in the session. */
  name: string;
  avatarId: string;
}

export function useBookingParty({
  therapist,
  studentName,
}: Booking): BookingParty {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const { userId } = useAccount();

  if (therapist?.userId === userId) {
    const name = studentName ?? t("booking.formerStudent");
    return { viewerRole: "therapist", name, avatarId: name };
  }
  const name = therapist
    ? format.localize(therapist, "name")
    : t("booking.formerTherapist");
  return { viewerRole: "student", name, avatarId: therapist?.userId ?? name };
}
