import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GRADIENTS } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";

import { EmptyState } from "./empty-state";
import { ErrorState } from "./error-state";

interface QueryStateProps<Data> {
  /** A TanStack Query result. */
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data takes precedence over every other state, so a failed refresh never blanks the screen. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: Readonly<QueryStateProps<Data>>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        gradient={GRADIENTS.purple}
        title={t("offline.emptyTitle")}
        message={t("offline.emptyMessage")}
      />
    );
  }
  if (query.error)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label={t("loading")} aria-busy>
      {skeleton}
    </View>
  );
}
