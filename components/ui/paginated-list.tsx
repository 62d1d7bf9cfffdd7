import type { FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useErrorMessage } from "@/hooks/use-error-message";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { List } from "./list";
import { Notice } from "./notice";
import { QueryState } from "./query-state";

interface PaginatedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "ItemSeparatorComponent" | "contentContainerStyle"
> {
  /** An infinite query whose `select` flattens the pages. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  gap?: number;
  onRefresh?: () => Promise<unknown>;
}

/** Loads the next page near the end, and shows each state of `query`. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  empty,
  header,
  gap,
  onRefresh = () => query.refetch(),
  ...listProps
}: Readonly<PaginatedListProps<Item>>): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const getErrorMessage = useErrorMessage();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <List
      {...listProps}
      keyboardDismissMode="on-drag"
      data={query.data}
      gap={gap}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <>{renderItem(item)}</>}
      onRefresh={onRefresh}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        <View className="pt-3">
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t("loading")} color={colors.muted} />
          )}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Notice
              tone="warning"
              message={getErrorMessage(query.error)}
              action={{
                label: t("actions.retry"),
                onPress: () => query.fetchNextPage(),
              }}
            />
          )}
        </View>
      }
    />
  );
}
