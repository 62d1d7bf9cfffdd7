import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useDeferredAction } from "@/hooks/use-deferred-action";
import { useFormat } from "@/hooks/use-format";
import type { PlanGroup } from "@/lib/plans/plan";

import { NameSheet } from "./name-sheet";
import { NewPlanSheet } from "./new-plan-sheet";

interface GroupHeaderProps {
  group: PlanGroup;
  planCount: number;
}

type GroupSheet = "menu" | "create" | "rename" | "delete";

export function GroupHeader({
  group: { id, name },
  planCount,
}: Readonly<GroupHeaderProps>): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const { groups } = useAccount().plans;
  const deferred = useDeferredAction();
  const [sheet, setSheet] = useState<GroupSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <View className="-mb-1.5">
      <View className="flex-row items-center gap-2">
        <Icon name="folder" size={20} tone="accent" />
        <View className="flex-1 flex-row items-center gap-2">
          <Text
            role="heading"
            variant="label"
            numberOfLines={1}
            className="shrink"
          >
            {name}
          </Text>
          {planCount > 0 && (
            <Pill tone="neutral" label={format.number(planCount)} />
          )}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          tone="muted"
          label={t("optionsFor", { name })}
          onPress={() => setSheet("menu")}
          className="-me-2"
        />
      </View>
      {planCount === 0 && (
        <View className="mt-1.5 rounded-2xl border border-dashed border-track p-4">
          <Text variant="caption" tone="muted" align="center">
            {t("group.empty")}
          </Text>
        </View>
      )}
      <MenuSheet
        visible={sheet === "menu"}
        title={name}
        onClose={closeSheet}
        actions={[
          {
            icon: "add",
            color: "green",
            label: t("group.createPlan"),
            onSelect: () => setSheet("create"),
          },
          {
            icon: "create",
            color: "orange",
            label: t("group.rename"),
            onSelect: () => setSheet("rename"),
          },
          {
            icon: "trash",
            destructive: true,
            label: t("group.delete"),
            onSelect: () => setSheet("delete"),
          },
        ]}
      />
      <NewPlanSheet
        groupId={id}
        visible={sheet === "create"}
        onClose={closeSheet}
      />
      <NameSheet
        kind="group"
        action="rename"
        initialValue={name}
        visible={sheet === "rename"}
        onClose={closeSheet}
        onSubmit={(newName) => groups.save({ id, name: newName })}
      />
      <ConfirmSheet
        destructive
        visible={sheet === "delete"}
        title={t("deleteTitle", { name })}
        message={t("group.deleteMessage")}
        confirmLabel={t("group.delete")}
        onConfirm={() => deferred.defer(() => groups.remove(id))}
        onDismissed={deferred.run}
        onClose={closeSheet}
      />
    </View>
  );
}
