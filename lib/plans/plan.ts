import type { Schemas } from "@/lib/api/types";
import type { Lecture } from "@/lib/catalogue/course";

export type StudyPlan = Schemas["StudyPlanItem"];
export type PlanGroup = Schemas["PlanGroupItem"];
export type PlanItem = Schemas["PlanLecture"];
export type LectureReference = Pick<Lecture, "id" | "courseId">;

export const MAX_NAME_LENGTH = 80;
export const MAX_LECTURE_COUNT = 300;

export interface PlanSection {
  /** Undefined for the plans outside any group. */
  group: PlanGroup | undefined;
  plans: StudyPlan[];
}

/** Appends the lectures that `items` lacks. The result may exceed MAX_LECTURE_COUNT. */
export function appendLectures(
  items: PlanItem[],
  lectures: LectureReference[],
): PlanItem[] {
  const itemsById = new Map(items.map((item) => [item.lectureId, item]));
  for (const { id: lectureId, courseId } of lectures) {
    if (itemsById.has(lectureId)) continue;
    itemsById.set(lectureId, { lectureId, courseId, order: itemsById.size });
  }
  return [...itemsById.values()];
}

export function moveItem(
  items: PlanItem[],
  lectureId: string,
  toIndex: number,
): PlanItem[] {
  const others = items.filter((item) => item.lectureId !== lectureId);
  return [
    ...others.slice(0, toIndex),
    ...items.filter((item) => item.lectureId === lectureId),
    ...others.slice(toIndex),
  ];
}

export function sortByName<Named extends PlanGroup>(records: Named[]): Named[] {
  return [...records].sort(
    (first, second) =>
      first.name.localeCompare(second.name, undefined, { numeric: true }) ||
      first.id.localeCompare(second.id),
  );
}

/** A plan whose group was deleted, on any device, is outside any group. */
export function groupPlans(
  plans: StudyPlan[],
  groups: PlanGroup[],
): PlanSection[] {
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  return [undefined, ...groups].map((group) => ({
    group,
    plans: plans.filter((plan) => groupsById.get(plan.groupId ?? "") === group),
  }));
}
