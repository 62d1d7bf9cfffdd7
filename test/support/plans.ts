import { randomUUID } from "node:crypto";

import { readData } from "@/lib/api/client";
import { getLocalDate, shiftDate } from "@/lib/calendar/local-date";
import type { StudyPlan } from "@/lib/plans/plan";

import type { Account } from "./server/account";

const UPDATED_AT = "2026-01-01T09:00:00Z";

/** A demo lecture's id is its course's id and its number. */
export function getLectureReferences(...lectureIds: string[]) {
  return lectureIds.map((id) => ({ id, courseId: id.replace(/-\d+$/, "") }));
}

export function getLocalDateAfter(nowMs: number, dayCount: number) {
  return shiftDate(getLocalDate(nowMs), dayCount);
}

export async function createPlan(
  account: Account,
  {
    lectureIds = [],
    ...values
  }: Partial<StudyPlan> & { lectureIds?: string[] },
) {
  const plan: StudyPlan = {
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    deleted: false,
    name: "Midterm",
    groupId: null,
    items: getLectureReferences(...lectureIds).map(
      ({ id, courseId }, order) => ({ lectureId: id, courseId, order }),
    ),
    examDate: null,
    studyWeekdays: [1, 2, 3, 4, 5, 6, 7],
    ...values,
  };
  await readData(account.api.PUT("/plans", { body: { items: [plan] } }));
  return plan;
}

export async function createPlanGroup(account: Account, name: string) {
  const group = {
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    deleted: false,
    name,
  };
  await readData(account.api.PUT("/plan-groups", { body: { items: [group] } }));
  return group;
}

export async function fetchPlans(account: Account) {
  const { items } = await readData(account.api.GET("/plans"));
  return items.filter((plan) => !plan.deleted);
}

/** The lectures of the account's only plan, as the server stores them. */
export async function fetchPlanLectureIds(account: Account) {
  const [plan] = await fetchPlans(account);
  return plan?.items.map(({ lectureId }) => lectureId);
}
