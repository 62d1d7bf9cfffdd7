import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { CatalogueNode } from "@/lib/catalogue/tree";

interface BreadcrumbProps {
  /** From the university to the open node. */
  trail: CatalogueNode[];
  onOpen: (path: string[]) => void;
}

export function Breadcrumb({
  trail,
  onOpen,
}: Readonly<BreadcrumbProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="school"
        size={18}
        tone="accent"
        label={t("allUniversities")}
        onPress={() => onOpen([])}
        className="-me-2.5 -ms-3"
      />
      {trail.map((node) => (
        <Fragment key={node.id}>
          <Icon name="chevron-forward" size={13} tone="muted" />
          {node === trail.at(-1) ? (
            <Text
              role="heading"
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              className="shrink"
            >
              {format.localize(node, "name")}
            </Text>
          ) : (
            <Pressable
              onPress={() => onOpen(node.path)}
              className="min-h-11 min-w-11 shrink items-center justify-center"
            >
              <Text
                variant="caption"
                weight="semibold"
                tone="accent"
                numberOfLines={1}
              >
                {format.localize(node, "name")}
              </Text>
            </Pressable>
          )}
        </Fragment>
      ))}
    </View>
  );
}
