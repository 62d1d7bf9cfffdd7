import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BookingList } from "@/components/bookings/booking-list";
import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { Chips } from "@/components/ui/chips";
import { BOOKING_PERIODS } from "@/lib/therapy/options";
import type { BookingPeriod } from "@/lib/therapy/types";

interface ScheduleBookingsProps {
  notice: ReactNode;
  onOpenAvailability: () => void;
}

export function ScheduleBookings({
  notice,
  onOpenAvailability,
}: Readonly<ScheduleBookingsProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const [period, setPeriod] = useState<BookingPeriod>("upcoming");

  return (
    <BookingList
      path="/schedule/bookings"
      period={period}
      header={
        <>
          {notice}
          <EmergencyNotice />
          <Chips
            options={BOOKING_PERIODS.map((value) => ({
              value,
              label: t(`bookings.${value}.label`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
      emptyMessage={t(`schedule.emptyMessage.${period}`)}
      emptyAction={{
        label: t("schedule.editAvailability"),
        onPress: onOpenAvailability,
      }}
    />
  );
}
