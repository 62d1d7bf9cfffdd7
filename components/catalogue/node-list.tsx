import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { QueryState } from "@/components/ui/query-state";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { GRADIENTS } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useMe } from "@/hooks/use-me";
import type { CatalogueNode, CatalogueTree } from "@/lib/catalogue/tree";

import { NodeCard } from "./node-card";

interface NodeListProps {
  query: UseQueryResult<CatalogueTree>;
  /** Undefined lists the universities. */
  parent: CatalogueNode | undefined;
  onOpen: (path: string[]) => void;
}

const LEVELS_BY_DEPTH = ["universities", "colleges", "majors"] as const;

export function NodeList({
  query,
  parent,
  onOpen,
}: Readonly<NodeListProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();
  const { majorId } = useMe();
  const tree = query.data;
  const ownMajor =
    !parent && majorId ? tree?.nodesById.get(majorId) : undefined;
  const level = LEVELS_BY_DEPTH[parent?.path.length ?? 0];
  const collator = new Intl.Collator(format.language);
  const nodes = [...(parent?.children ?? tree?.universities ?? [])].sort(
    (first, second) =>
      collator.compare(
        format.localize(first, "name"),
        format.localize(second, "name"),
      ),
  );

  return (
    <List
      data={nodes}
      gap={10}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      onRefresh={() => query.refetch()}
      renderItem={({ item }) => <NodeCard node={item} onOpen={onOpen} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {ownMajor && (
            <View className="gap-3 pb-2">
              <SectionHeader title={t("ownMajor")} />
              <NodeCard
                node={ownMajor}
                university={tree?.nodesById.get(ownMajor.path[0])}
                onOpen={onOpen}
              />
            </View>
          )}
          {nodes.length > 0 && <SectionHeader title={t(`levels.${level}`)} />}
        </View>
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={<SkeletonList />}>
          {() => (
            <EmptyState
              icon="school"
              gradient={GRADIENTS.purple}
              title={t("empty.title")}
              message={t(`empty.${level}`)}
            />
          )}
        </QueryState>
      }
    />
  );
}
