import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useUpcomingBookings } from "@/hooks/therapy/use-therapy-overview";
import { useFormat } from "@/hooks/use-format";

export function TherapyRowGroup(): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const router = useRouter();
  const bookingCount = useUpcomingBookings().length;

  return (
    <RowGroup>
      <Row
        icon="heart"
        color="teal"
        label={t("therapists.title")}
        onPress={() => router.push("/therapists")}
      />
      <Row
        icon="calendar"
        color="green"
        label={t("bookings.title")}
        value={bookingCount > 0 ? format.number(bookingCount) : undefined}
        onPress={() => router.push("/bookings")}
      />
    </RowGroup>
  );
}
