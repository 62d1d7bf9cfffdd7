import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconLine } from "@/components/therapy/icon-line";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import { useFeeLabel } from "@/hooks/therapy/use-fee-label";
import { useFormat } from "@/hooks/use-format";
import { getTherapistRoute } from "@/lib/therapy/routes";
import type { Therapist } from "@/lib/therapy/types";

import { TherapistHeading } from "./therapist-heading";

export function TherapistCard({
  therapist,
}: Readonly<{ therapist: Therapist }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const router = useRouter();
  const feeLabel = useFeeLabel(therapist);
  const { nextSlotAt } = therapist;

  return (
    <Card
      className="gap-3"
      onPress={() => router.push(getTherapistRoute(therapist))}
    >
      <TherapistHeading therapist={therapist} size="small" />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <IconLine
          icon="calendar-outline"
          text={
            nextSlotAt
              ? t("therapists.nextSlot", { time: format.dateTime(nextSlotAt) })
              : t("therapists.noSlots")
          }
        />
        <Text
          weight="bold"
          tone={therapist.feeMinor === 0 ? "success" : "foreground"}
        >
          {feeLabel}
        </Text>
      </View>
    </Card>
  );
}
