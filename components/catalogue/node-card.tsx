import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionCard } from "@/components/ui/action-card";
import { Cover } from "@/components/ui/cover";
import type { IconName } from "@/components/ui/icon";
import { preventLineBreaks } from "@/components/ui/prevent-line-breaks";
import { useFormat } from "@/hooks/use-format";
import type { CatalogueLevel, CatalogueNode } from "@/lib/catalogue/tree";

interface NodeCardProps {
  node: CatalogueNode;
  /** Named in the subtitle when the card is shown outside its parent's list. */
  university?: CatalogueNode;
  onOpen: (path: string[]) => void;
}

const LEVEL_ICONS: Record<CatalogueLevel, IconName> = {
  university: "school",
  college: "business",
  major: "book",
};

export function NodeCard({
  node,
  university,
  onOpen,
}: Readonly<NodeCardProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();

  return (
    <ActionCard
      title={format.localize(node, "name")}
      subtitle={format.details([
        university && format.localize(university, "name"),
        !university &&
          node.level !== "major" &&
          t(`childCount.${node.level}`, { count: node.children.length }),
        preventLineBreaks(t("courseCount", { count: node.courseCount })),
      ])}
      leading={
        <Cover
          id={node.id}
          icon={LEVEL_ICONS[node.level]}
          iconSize={24}
          className="size-14 rounded-xl"
        />
      }
      onPress={() => onOpen(node.path)}
    />
  );
}
