import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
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
  const format = useFormat();

  return (
    <View className="min-h-11 flex-row items-center gap-1">
      {trail.map((node, index) => (
        <Fragment key={node.id}>
          {index > 0 && <Icon name="chevron-forward" size={13} tone="muted" />}
          {node === trail.at(-1) ? (
            <Text
              role="heading"
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              className={index > 0 ? "max-w-36" : "shrink"}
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
