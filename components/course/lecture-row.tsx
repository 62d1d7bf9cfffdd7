import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useFormat } from "@/hooks/use-format";
import { useLectureProgress } from "@/hooks/use-progress";
import type { Lecture } from "@/lib/catalogue/course";
import { getLectureRoute } from "@/lib/catalogue/routes";

interface LectureRowProps {
  lecture: Lecture;
  /** The position in the course, from 1. */
  number: number;
  isLocked: boolean;
  /** The lecture that Continue opens. */
  isNext: boolean;
  /** Controls at the row's end, outside its touch target. */
  trailing?: ReactNode;
}

type LectureStatus = "locked" | "completed" | "next";

const STATUS_BADGES = {
  locked: { icon: "lock-closed", tone: "muted", background: "bg-fill" },
  completed: {
    icon: "checkmark",
    tone: "success",
    background: "bg-success-soft",
  },
  next: { icon: "play", tone: "on-color", background: "bg-primary" },
} as const;

function LectureBadge({
  number,
  status,
}: Readonly<{ number: number; status?: LectureStatus }>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();
  const badge = status && STATUS_BADGES[status];

  return (
    <View
      role="img"
      aria-label={format.list([
        t("lecture.number", { number }),
        status && t(`lecture.status.${status}`),
      ])}
      className={joinClasses(
        "size-9 items-center justify-center rounded-full",
        badge?.background ?? "bg-fill",
      )}
    >
      {badge ? (
        <Icon name={badge.icon} size={17} tone={badge.tone} />
      ) : (
        <Text allowFontScaling={false} variant="caption" weight="semibold">
          {format.number(number)}
        </Text>
      )}
    </View>
  );
}

export function LectureRow({
  lecture,
  number,
  isLocked,
  isNext,
  trailing,
}: Readonly<LectureRowProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();
  const router = useRouter();
  const progress = useLectureProgress(lecture.id);
  const fraction = progress?.completed
    ? 1
    : (progress?.positionSec ?? 0) / lecture.durationSec;

  function getStatus(): LectureStatus | undefined {
    if (isLocked) return "locked";
    if (progress?.completed) return "completed";
    return isNext ? "next" : undefined;
  }

  function openLecture(): void {
    if (isLocked) showToast(t("lecture.lockedMessage"), "info");
    else router.push(getLectureRoute(lecture));
  }

  return (
    <View className="flex-row items-center px-6">
      <Pressable
        onPress={openLecture}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        <LectureBadge number={number} status={getStatus()} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {format.localize(lecture, "title")}
          </Text>
          <View className="flex-row items-center gap-3">
            <Text variant="caption" tone="muted" className="min-w-11">
              {format.duration(lecture.durationSec)}
            </Text>
            {fraction > 0 && (
              <ProgressBar
                value={fraction}
                label={t("lecture.progress")}
                tone={progress?.completed ? "success" : "accent"}
                className="flex-1"
              />
            )}
          </View>
        </View>
      </Pressable>
      {trailing && (
        <View className="-me-2.5 ms-1 flex-row items-center">{trailing}</View>
      )}
    </View>
  );
}
