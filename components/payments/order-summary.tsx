import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { RowText } from "@/components/ui/row-text";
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
        <RowText variant="label" label={title} description={subtitle} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between">
        <Text tone="muted">{t("total")}</Text>
        <Text variant="section">{price}</Text>
      </View>
    </Card>
  );
}
