import { useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CourseCover } from "@/components/course/course-cover";
import { joinClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useEntryTitle } from "@/hooks/plans/use-entry-title";
import { useFormat } from "@/hooks/use-format";
import { getCourseRoute } from "@/lib/catalogue/routes";
import {
  getRemainingSec,
  isCompleted,
  type LectureEntry,
  type PlanEntry,
} from "@/lib/plans/entries";
import { getPlanLectureRoute } from "@/lib/plans/routes";

interface EntryRowProps {
  planId: string;
  entry: PlanEntry;
  /** A control at the row's end, outside its touch target. */
  trailing?: ReactNode;
}

interface EntryTextProps extends PropsWithChildren {
  entry: PlanEntry;
  details: string;
}

const CONTENT_CLASSES = "flex-1 flex-row items-center gap-3 py-2";
const TILE_CLASSES = "size-12 items-center justify-center rounded-xl";
const STATUS_TILES = {
  completed: { icon: "checkmark", tone: "success", fill: "bg-success-soft" },
  locked: { icon: "lock-closed", tone: "muted", fill: "bg-border" },
  unavailable: { icon: "videocam-off", tone: "muted", fill: "bg-border" },
  unloaded: { icon: "cloud-outline", tone: "muted", fill: "bg-border" },
} as const;

function StatusTile({
  status,
}: Readonly<{ status: keyof typeof STATUS_TILES }>): ReactNode {
  const { icon, tone, fill } = STATUS_TILES[status];
  return (
    <View className={joinClasses(TILE_CLASSES, fill)}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

function EntryText({
  entry,
  details,
  children,
}: Readonly<EntryTextProps>): ReactNode {
  return (
    <View className="flex-1">
      <Text
        weight="semibold"
        tone={entry.status === "playable" ? "foreground" : "muted"}
        numberOfLines={2}
      >
        {useEntryTitle(entry)}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {details}
      </Text>
      {children}
    </View>
  );
}

function LectureContent({
  planId,
  entry,
}: Readonly<{ planId: string; entry: LectureEntry }>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();
  const router = useRouter();
  const { course, lecture } = entry;
  const isLocked = entry.status === "locked";
  const status = isLocked ? "locked" : isCompleted(entry) && "completed";
  const remainingSec = getRemainingSec(lecture, entry.progress);
  const isStarted = !status && remainingSec < lecture.durationSec;
  const duration = format.duration(remainingSec);
  const timeLabel = isStarted ? t("timeLeft", { duration }) : duration;
  const route = isLocked
    ? getCourseRoute(course.id)
    : getPlanLectureRoute(planId, lecture);

  return (
    <Pressable onPress={() => router.push(route)} className={CONTENT_CLASSES}>
      {status ? (
        <StatusTile status={status} />
      ) : (
        <CourseCover course={course} iconSize={20} className={TILE_CLASSES} />
      )}
      <EntryText
        entry={entry}
        details={format.details([
          format.localize(course, "title"),
          status ? t(`lecture.status.${status}`) : timeLabel,
        ])}
      >
        {isStarted && (
          <ProgressBar
            value={1 - remainingSec / lecture.durationSec}
            label={t("lecture.progress")}
            className="mt-1"
          />
        )}
      </EntryText>
    </Pressable>
  );
}

export function EntryRow({
  planId,
  entry,
  trailing,
}: Readonly<EntryRowProps>): ReactNode {
  const { t } = useTranslation("plans");

  return (
    <View className="flex-row items-center">
      {entry.lecture ? (
        <LectureContent planId={planId} entry={entry} />
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          <StatusTile status={entry.status} />
          <EntryText
            entry={entry}
            details={t(`entry.${entry.status}.message`)}
          />
        </View>
      )}
      {trailing && <View className="-me-2.5 ms-1">{trailing}</View>}
    </View>
  );
}
