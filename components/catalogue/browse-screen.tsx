import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TabScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useBrowse } from "@/hooks/use-browse";
import { useCatalogueTree } from "@/hooks/use-catalogue";
import { resolvePath } from "@/lib/catalogue/tree";
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from "@/lib/i18n/search-text";

import { Breadcrumb } from "./breadcrumb";
import { CourseFilters } from "./course-filters";
import { CourseList } from "./course-list";
import { MatchingNodes } from "./matching-nodes";
import { NodeList } from "./node-list";

export function BrowseScreen(): ReactNode {
  const { t } = useTranslation(["catalogue", "common"]);
  const treeQuery = useCatalogueTree();
  const browse = useBrowse();
  const { query, refinement, openPath } = browse;
  // A search covers the whole catalogue, whichever node is open.
  const trail =
    treeQuery.data && !query ? resolvePath(treeQuery.data, browse.path) : [];
  const node = trail.at(-1);
  const majorId = node?.level === "major" ? node.id : undefined;
  const showsCourses = Boolean(query ?? majorId);

  return (
    <TabScreen
      title={t("common:tabs.browse")}
      scroll={false}
      action={
        node && (
          <View className="-me-2 max-w-40">
            <Button
              label={t("allUniversities")}
              variant="plain"
              size="small"
              onPress={() => openPath([])}
            />
          </View>
        )
      }
      header={
        <View>
          <SearchField
            value={browse.searchText}
            onChangeText={browse.setSearchText}
            placeholder={t("search.placeholder")}
            maxLength={MAX_QUERY_LENGTH}
          />
          {browse.isQueryTooShort && (
            <Text
              aria-live="polite"
              variant="caption"
              tone="muted"
              className="mt-2"
            >
              {t("search.tooShort", { minLength: MIN_QUERY_LENGTH })}
            </Text>
          )}
          {node && <Breadcrumb trail={trail} onOpen={openPath} />}
          {showsCourses && (
            <View className={query && "mt-2"}>
              <CourseFilters
                value={refinement}
                onChange={browse.setRefinement}
              />
            </View>
          )}
        </View>
      }
    >
      {showsCourses ? (
        <CourseList
          key={majorId}
          filter={{ majorId, query, ...refinement }}
          header={query && <MatchingNodes query={query} onOpen={openPath} />}
          onClearFilters={() => browse.setRefinement({})}
          onClearSearch={() => browse.setSearchText("")}
        />
      ) : (
        <NodeList
          key={node?.id}
          query={treeQuery}
          parent={node}
          onOpen={openPath}
        />
      )}
    </TabScreen>
  );
}
