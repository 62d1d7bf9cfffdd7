import type { ReactNode } from "react";
import { View } from "react-native";

import { useCatalogueTree } from "@/hooks/use-catalogue";
import { searchCatalogueTree } from "@/lib/catalogue/tree";

import { NodeCard } from "./node-card";

interface MatchingNodesProps {
  query: string;
  onOpen: (path: string[]) => void;
}

const MAX_MATCH_COUNT = 3;

/** The universities, colleges and majors that match a search; found on the device, so also offline. */
export function MatchingNodes({
  query,
  onOpen,
}: Readonly<MatchingNodesProps>): ReactNode {
  const tree = useCatalogueTree().data;
  if (!tree) return null;
  const nodes = searchCatalogueTree(tree, query).slice(0, MAX_MATCH_COUNT);

  return nodes.map((node) => (
    <View key={node.id} className="pb-2 pt-1">
      <NodeCard
        node={node}
        university={
          node.level === "university"
            ? undefined
            : tree.nodesById.get(node.path[0])
        }
        onOpen={onOpen}
      />
    </View>
  ));
}
