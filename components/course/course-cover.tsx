import type { PropsWithChildren, ReactNode } from "react";

import { Cover } from "@/components/ui/cover";
import type { IconName } from "@/components/ui/icon";
import { useServices } from "@/hooks/use-services";
import type { CourseSummary } from "@/lib/catalogue/course";

interface CourseCoverProps extends PropsWithChildren {
  course: CourseSummary;
  /** Without it, the subject's symbol is not drawn. */
  iconSize?: number;
  className?: string;
}

const SUBJECT_ICONS: Record<CourseSummary["subject"], IconName> = {
  general: "school",
  anatomy: "body",
  physiology: "pulse",
  medicine: "medkit",
  chemistry: "flask",
  biology: "leaf",
  physics: "planet",
  mathematics: "infinite",
  statistics: "stats-chart",
  programming: "code-slash",
  algorithms: "git-network",
  engineering: "construct",
  business: "briefcase",
  law: "library",
  language: "language",
};

export function CourseCover({
  course,
  ...props
}: Readonly<CourseCoverProps>): ReactNode {
  const { apiBaseUrl } = useServices().adapters;

  return (
    <Cover
      {...props}
      id={course.id}
      icon={props.iconSize ? SUBJECT_ICONS[course.subject] : undefined}
      imageUrl={course.coverId && `${apiBaseUrl}/covers/${course.coverId}`}
    />
  );
}
