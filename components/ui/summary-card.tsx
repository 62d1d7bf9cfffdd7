import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
}

/** One figure. Cards in a row share its width equally. */
export function SummaryCard({
  icon,
  tone,
  value,
  label,
}: Readonly<SummaryCardProps>): ReactNode {
  return (
    <Card padded={false} className="flex-1 px-4 py-3">
      <View accessible className="items-start">
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="heading">{value}</Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}
