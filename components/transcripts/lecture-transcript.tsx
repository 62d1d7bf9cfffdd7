import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { Chip } from "@/components/ui/chips";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { QueryState } from "@/components/ui/query-state";
import { SkeletonList } from "@/components/ui/skeleton";
import { GRADIENTS } from "@/constants/theme";
import { usePlayback, usePlaybackSession } from "@/hooks/player/use-playback";
import { useTranscripts } from "@/hooks/transcripts/use-transcripts";
import { useAccount } from "@/hooks/use-account";
import { useIsOffline } from "@/hooks/use-is-offline";
import { hasCourseAccess } from "@/lib/catalogue/course";

import { CueList } from "./cue-list";
import { TranscriptSearchButton } from "./transcript-search-button";

export function LectureTranscript({
  course,
  lecture,
}: Readonly<LectureActionProps>): ReactNode {
  const { t } = useTranslation(["transcripts", "common"]);
  const { settings } = useAccount().player;
  const isOffline = useIsOffline();
  const session = usePlaybackSession();
  const hasFailed = usePlayback((state) => state.status === "failed");
  const { query, transcript } = useTranscripts(course, lecture.id);

  // A free course has no enrolment, and so no transcript, until its video has loaded.
  const isEnrolmentBlocked =
    hasFailed && !hasCourseAccess(course) && !isOffline;
  if (!transcript || isEnrolmentBlocked) {
    return (
      <ScrollView contentContainerClassName="grow px-6 py-3">
        {isEnrolmentBlocked ? (
          <ErrorState onRetry={session.play} />
        ) : (
          <QueryState
            query={query}
            skeleton={
              <SkeletonList rowCount={5} thumbnailClassName="h-5 w-10" />
            }
          >
            {() => (
              <EmptyState
                icon="document-text"
                gradient={GRADIENTS.teal}
                title={t("empty.title")}
                message={t("empty.message")}
              />
            )}
          </QueryState>
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2 border-b border-border px-6 py-2">
        <View className="flex-1 flex-row gap-2">
          {query.data?.map(({ language }) => (
            <Chip
              key={language}
              label={t(`common:languages.${language}`)}
              selected={language === transcript.language}
              onPress={() =>
                settings.setState({ transcriptLanguage: language })
              }
            />
          ))}
        </View>
        <TranscriptSearchButton courseId={course.id} />
      </View>
      <CueList key={transcript.language} transcript={transcript} />
    </>
  );
}
