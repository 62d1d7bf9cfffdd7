import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useCaptureBlock } from "@/hooks/player/use-capture-block";
import { useFullscreen } from "@/hooks/player/use-fullscreen";
import { useCourse } from "@/hooks/use-course";
import { useGoBack } from "@/hooks/use-go-back";
import { isPermanentRefusal } from "@/lib/api/errors";

import { LecturePlayer } from "./lecture-player";

interface PlayerScreenProps {
  lectureId: string;
  courseId: string;
  planId?: string;
  startPositionSec?: number;
}

function PlayerSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton className="aspect-video w-full rounded-2xl" />
      <Skeleton className="h-6 w-3/4 rounded-lg" />
      <Skeleton className="h-4 w-1/2 rounded-lg" />
      <Skeleton className="h-16 w-full rounded-2xl" />
    </View>
  );
}

function MissingLecture(): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const goBack = useGoBack();

  return (
    <EmptyState
      icon="videocam-off"
      title={t("missing.title")}
      message={t("missing.message")}
      action={{ label: t("common:actions.back"), onPress: goBack }}
    />
  );
}

export function PlayerScreen({
  lectureId,
  courseId,
  planId,
  startPositionSec,
}: Readonly<PlayerScreenProps>): ReactNode {
  const courseQuery = useCourse(courseId);
  const fullscreen = useFullscreen();
  useCaptureBlock();

  const course = courseQuery.data;
  const lecture = course?.lectures.find(({ id }) => id === lectureId);
  if (course && lecture) {
    return (
      <LecturePlayer
        key={`${lectureId}:${startPositionSec}`}
        course={course}
        lecture={lecture}
        planId={planId}
        startPositionSec={startPositionSec}
        fullscreen={fullscreen}
      />
    );
  }

  return (
    <PageScreen>
      {isPermanentRefusal(courseQuery.error) ? (
        <MissingLecture />
      ) : (
        <QueryState query={courseQuery} skeleton={<PlayerSkeleton />}>
          {() =>
            // The stored course may be older than the lecture.
            courseQuery.isFetching ? <PlayerSkeleton /> : <MissingLecture />
          }
        </QueryState>
      )}
    </PageScreen>
  );
}
