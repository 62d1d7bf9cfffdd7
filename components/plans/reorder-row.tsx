import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useEntryTitle } from "@/hooks/plans/use-entry-title";
import { useFormat } from "@/hooks/use-format";
import { getGradient } from "@/lib/gradient";
import type { PlanEntry } from "@/lib/plans/entries";

interface ReorderRowProps {
  entry: PlanEntry;
  index: number;
  isLast: boolean;
  onMove: (lectureId: string, toIndex: number) => void;
}

export function ReorderRow({
  entry,
  index,
  isLast,
  onMove,
}: Readonly<ReorderRowProps>): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const title = useEntryTitle(entry);

  return (
    <Card
      padded={false}
      edgeColor={entry.lecture && getGradient(entry.course.id)[0]}
      className="flex-row items-center px-1"
    >
      <Sortable.Handle>
        <View
          testID={`drag-handle-${entry.lectureId}`}
          className="h-16 w-11 items-center justify-center"
        >
          <Icon name="reorder-three" size={26} tone="muted" />
        </View>
      </Sortable.Handle>
      <View className="flex-1 py-2">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {entry.lecture && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {format.localize(entry.course, "title")}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-up"
        size={20}
        label={t("reorder.moveUp", { title })}
        disabled={index === 0}
        onPress={() => onMove(entry.lectureId, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        size={20}
        label={t("reorder.moveDown", { title })}
        disabled={isLast}
        onPress={() => onMove(entry.lectureId, index + 1)}
      />
    </Card>
  );
}
