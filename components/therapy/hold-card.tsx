import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionCard } from "@/components/ui/action-card";
import { Pill } from "@/components/ui/pill";
import { useActiveHold } from "@/hooks/therapy/use-therapy-overview";
import { useFormat } from "@/hooks/use-format";
import { getCheckoutRoute } from "@/lib/therapy/routes";

/** Leads back to an unfinished checkout while its hold lasts. */
export function HoldCard(): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const router = useRouter();
  const hold = useActiveHold();
  if (!hold) return null;

  return (
    <ActionCard
      icon="hourglass"
      color="orange"
      title={t("hold.finish")}
      subtitle={format.dateTime(hold.booking.startAt)}
      trailing={<Pill tone="warning" label={format.clock(hold.remainingSec)} />}
      onPress={() => router.push(getCheckoutRoute(hold.booking.id))}
    />
  );
}
