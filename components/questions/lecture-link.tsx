import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { Pressable } from "@/components/ui/pressable";
import { useFormat } from "@/hooks/use-format";
import { getLectureRoute } from "@/lib/catalogue/routes";
import type { Question } from "@/lib/questions/question";

interface LectureLinkProps {
  question: Question;
  /** Given inside the lecture's own player, where the link seeks instead of opening another. */
  onSeek?: (positionSec: number) => void;
}

export function LectureLink({
  question: { courseId, lecture, positionSec },
  onSeek,
}: Readonly<LectureLinkProps>): ReactNode {
  const { t } = useTranslation("questions");
  const format = useFormat();
  if (!lecture || (onSeek && positionSec === null)) return null;

  const route = getLectureRoute(
    { id: lecture.id, courseId },
    positionSec ?? undefined,
  );
  const label = format.details([
    onSeek ? "" : t("lectureNumber", { number: lecture.number }),
    positionSec === null ? "" : format.clock(positionSec),
  ]);

  return (
    <Pressable
      aria-label={t("playLecture", { label })}
      onPress={() => (onSeek ? onSeek(positionSec ?? 0) : router.push(route))}
      className="min-h-11 min-w-11 shrink justify-center"
    >
      <Pill icon="play" label={label} />
    </Pressable>
  );
}
