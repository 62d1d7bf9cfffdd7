import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { GRADIENTS } from "@/constants/theme";
import { useCourse } from "@/hooks/use-course";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsOffline } from "@/hooks/use-is-offline";
import { MAX_QUERY_LENGTH, parseSearchQuery } from "@/lib/i18n/search-text";

import { MatchList, MatchSkeletons } from "./match-list";

const SEARCH_DEBOUNCE_MS = 250;

export function TranscriptSearchScreen({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("transcripts");
  const isOffline = useIsOffline();
  const courseQuery = useCourse(courseId);
  const [input, setInput] = useState("");
  const query = useDebouncedValue(parseSearchQuery(input), SEARCH_DEBOUNCE_MS);

  return (
    <PageScreen
      title={t("search.title")}
      scroll={!query || !courseQuery.data}
      header={
        <>
          <SearchField
            autoFocus
            value={input}
            onChangeText={setInput}
            maxLength={MAX_QUERY_LENGTH}
            placeholder={t("search.placeholder")}
          />
          {isOffline && (
            <Text variant="caption" tone="muted">
              {t("search.savedOnly")}
            </Text>
          )}
        </>
      }
    >
      {query ? (
        <QueryState query={courseQuery} skeleton={<MatchSkeletons />}>
          {(course) => (
            <MatchList
              course={course}
              query={query}
              onClearSearch={() => setInput("")}
            />
          )}
        </QueryState>
      ) : (
        <EmptyState
          icon="search"
          sideIcons={["document-text", "play"]}
          gradient={GRADIENTS.blue}
          title={t("search.prompt.title")}
          message={t("search.prompt.message")}
        />
      )}
    </PageScreen>
  );
}
