import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionCard } from "@/components/ui/action-card";
import { Avatar } from "@/components/ui/avatar";
import { Pill } from "@/components/ui/pill";
import { useBookingParty } from "@/hooks/therapy/use-booking-party";
import { useServerTimeMs } from "@/hooks/therapy/use-server-time";
import { useUpcomingBookings } from "@/hooks/therapy/use-therapy-overview";
import { useFormat } from "@/hooks/use-format";
import { getBookingRoute } from "@/lib/therapy/routes";
import type { Booking } from "@/lib/therapy/types";

import { HoldCard } from "./hold-card";

const MAX_SESSION_COUNT = 3;

function SessionCard({ booking }: Readonly<{ booking: Booking }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const router = useRouter();
  const { name, avatarId } = useBookingParty(booking);
  const nowMs = useServerTimeMs();
  const isStarting = Date.parse(booking.startAt) - nowMs < 60_000;

  return (
    <ActionCard
      leading={<Avatar name={name} id={avatarId} size={36} />}
      title={t("session")}
      subtitle={format.dateTime(booking.startAt)}
      trailing={
        <Pill
          tone="therapy"
          label={
            isStarting ? t("home.now") : format.relative(booking.startAt, nowMs)
          }
        />
      }
      onPress={() => router.push(getBookingRoute(booking.id))}
    />
  );
}

export function TherapyHomeCards(): ReactNode {
  const { t } = useTranslation("therapy");
  const router = useRouter();
  const bookings = useUpcomingBookings().slice(0, MAX_SESSION_COUNT);

  return (
    <View className="gap-2.5">
      <HoldCard />
      {bookings.map((booking) => (
        <SessionCard key={booking.id} booking={booking} />
      ))}
      <ActionCard
        icon="heart"
        color="teal"
        title={t("home.title")}
        subtitle={t("home.subtitle")}
        onPress={() => router.push("/therapists")}
      />
    </View>
  );
}
