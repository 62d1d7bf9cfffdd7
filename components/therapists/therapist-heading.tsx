import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconLine } from "@/components/therapy/icon-line";
import { Avatar } from "@/components/ui/avatar";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { Therapist } from "@/lib/therapy/types";

interface TherapistHeadingProps {
  therapist: Therapist;
  size: "large" | "small";
}

export function TherapistHeading({
  therapist,
  size,
}: Readonly<TherapistHeadingProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const name = format.localize(therapist, "name");
  const isLarge = size === "large";

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={name} id={therapist.userId} size={isLarge ? 72 : 56} />
        <View className="flex-1">
          <Text variant={isLarge ? "heading" : "label"}>{name}</Text>
          <IconLine
            icon="shield-checkmark"
            tone="therapy"
            text={t("therapists.verified")}
          />
          <Text variant="caption" tone="muted">
            {format.list(
              therapist.languages.map((language) => t(`languages.${language}`)),
            )}
          </Text>
        </View>
      </View>
      {therapist.specialties.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {therapist.specialties.map((specialty) => (
            <Pill
              key={specialty}
              tone="therapy"
              label={t(`specialties.${specialty}`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
