import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { List } from "@/components/ui/list";
import { Pill } from "@/components/ui/pill";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { GRADIENTS } from "@/constants/theme";
import { useTranscriptSearch } from "@/hooks/transcripts/use-transcript-search";
import { useFormat } from "@/hooks/use-format";
import type { Course } from "@/lib/catalogue/course";
import { getLectureRoute } from "@/lib/catalogue/routes";
import type { TranscriptMatch } from "@/lib/transcripts/search";

import { MatchText } from "./match-text";

interface MatchListProps {
  course: Course;
  query: string;
}

export function MatchSkeletons(): ReactNode {
  return <SkeletonList rowCount={6} thumbnailClassName="h-6 w-12" />;
}

function MatchCard({
  course,
  query,
  match,
}: Readonly<MatchListProps & { match: TranscriptMatch }>): ReactNode {
  const router = useRouter();
  const format = useFormat();
  const lecture = course.lectures.find(({ id }) => id === match.lectureId);
  const positionSec = match.startMs / 1000;
  const route = getLectureRoute(
    { id: match.lectureId, courseId: course.id },
    positionSec,
  );

  return (
    <Card className="gap-1.5" onPress={() => router.push(route)}>
      <View className="flex-row items-center gap-2">
        <Pill icon="play" label={format.clock(positionSec)} />
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          className="flex-1"
        >
          {lecture && format.localize(lecture, "title")}
        </Text>
      </View>
      <MatchText match={match} query={query} />
    </Card>
  );
}

export function MatchList({
  course,
  query,
  onClearSearch,
}: Readonly<MatchListProps & { onClearSearch: () => void }>): ReactNode {
  const { t } = useTranslation(["transcripts", "common"]);
  const search = useTranscriptSearch(course, query);
  const { error, hasNextPage, isFetching } = search;

  function renderEmptyState(): ReactElement {
    if (search.data) {
      return (
        <EmptyState
          icon="search"
          gradient={GRADIENTS.purple}
          title={t("search.noResults.title")}
          message={t("search.noResults.message")}
          action={{
            label: t("common:actions.clearSearch"),
            onPress: onClearSearch,
          }}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={() => search.refetch()} />
    ) : (
      <MatchSkeletons />
    );
  }

  return (
    <List
      data={search.data}
      gap={8}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <MatchCard course={course} query={query} match={item} />
      )}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !error) void search.fetchNextPage();
      }}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        search.isFetchNextPageError ? (
          <ErrorState error={error} onRetry={() => search.fetchNextPage()} />
        ) : null
      }
    />
  );
}
