import type { DehydratedState } from "@tanstack/react-query";
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";

const INDEX_KEY = "queryCache";
export const MAX_STORED_QUERY_COUNT = 500;

type StoredQuery = DehydratedState["queries"][number];

interface StoredIndex extends Omit<PersistedClient, "clientState"> {
  queryHashes: string[];
}

function getStorageKey(queryHash: string): string {
  return `${INDEX_KEY}.${queryHash}`;
}

/** Changes with the stored part of the state, and not when a request starts or fails. */
function getRevision({ state }: StoredQuery): string {
  return `${state.dataUpdatedAt}:${state.dataUpdateCount}:${state.isInvalidated}`;
}

function serializeQuery(query: StoredQuery): string {
  const state = {
    ...query.state,
    status: "success",
    error: null,
    fetchFailureReason: null,
  };
  return JSON.stringify({ ...query, state });
}

function selectLatestQueries(queries: StoredQuery[]): StoredQuery[] {
  return [...queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(0, MAX_STORED_QUERY_COUNT);
}

/**
 * Stores each query under a key of its own. The library's persister rewrites
 * the whole cache, which can exceed a megabyte, whenever any request starts or ends.
 */
export function createQueryPersister(storage: KeyValueStorage): Persister {
  /** The revision of each stored query, by its hash. */
  let revisions = new Map<string, string>();

  function replaceRevisions(queries: StoredQuery[]): void {
    const previousHashes = [...revisions.keys()];
    revisions = new Map(
      queries.map((query) => [query.queryHash, getRevision(query)]),
    );
    for (const queryHash of previousHashes)
      if (!revisions.has(queryHash))
        storage.removeItem(getStorageKey(queryHash));
  }

  return {
    persistClient({ clientState, ...header }) {
      const queries = selectLatestQueries(clientState.queries);
      const changedQueries = queries.filter(
        (query) => revisions.get(query.queryHash) !== getRevision(query),
      );
      if (changedQueries.length === 0 && queries.length === revisions.size)
        return;

      const queryHashes = queries.map(({ queryHash }) => queryHash);
      storage.setItem(INDEX_KEY, JSON.stringify({ ...header, queryHashes }));
      for (const query of changedQueries)
        storage.setItem(getStorageKey(query.queryHash), serializeQuery(query));
      replaceRevisions(queries);
    },
    restoreClient() {
      const indexJson = storage.getItem(INDEX_KEY);
      if (indexJson === null) return undefined;
      const { queryHashes, ...header }: StoredIndex = JSON.parse(indexJson);
      // A force-quit can leave the index ahead of the queries.
      const queries = queryHashes.flatMap((queryHash): StoredQuery | [] =>
        JSON.parse(storage.getItem(getStorageKey(queryHash)) ?? "[]"),
      );
      replaceRevisions(queries);
      return { ...header, clientState: { mutations: [], queries } };
    },
    removeClient() {
      replaceRevisions([]);
      storage.removeItem(INDEX_KEY);
    },
  };
}
