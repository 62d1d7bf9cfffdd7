import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";

export interface Order {
  image: ReactNode;
  title: string;
  subtitle: string;
  /** Formatted with its currency. */
  price: string;
}

export function OrderSummary({
  image,
  title,
  subtitle,
  price,
}: Readonly<Order>): ReactNode {
  const { t } = useTranslation("payments");

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {image}
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between">
        <Text tone="muted">{t("total")}</Text>
        <Text variant="section">{price}</Text>
      </View>
    </Card>
  );
}
