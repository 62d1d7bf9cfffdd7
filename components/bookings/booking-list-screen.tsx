import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { HoldCard } from "@/components/therapy/hold-card";
import { PageScreen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { useUpcomingBookings } from "@/hooks/therapy/use-therapy-overview";
import { BOOKING_PERIODS } from "@/lib/therapy/options";
import type { BookingPeriod } from "@/lib/therapy/types";

import { BookingList } from "./booking-list";

export function BookingListScreen(): ReactNode {
  const { t } = useTranslation("therapy");
  const router = useRouter();
  const [period, setPeriod] = useState<BookingPeriod>("upcoming");
  const upcomingCount = useUpcomingBookings().length;

  return (
    <PageScreen
      title={t("bookings.title")}
      scroll={false}
      header={
        <Tabs
          options={BOOKING_PERIODS.map((value) => ({
            value,
            label: t(`bookings.${value}.label`),
            count: value === "upcoming" ? upcomingCount : undefined,
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <BookingList
        path="/bookings"
        period={period}
        header={
          <>
            <EmergencyNotice />
            {period === "upcoming" && <HoldCard />}
          </>
        }
        emptyMessage={t(`bookings.${period}.emptyMessage`)}
        emptyAction={{
          label: t("therapists.find"),
          onPress: () => router.navigate("/therapists"),
        }}
      />
    </PageScreen>
  );
}
