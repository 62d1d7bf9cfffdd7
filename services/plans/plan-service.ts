import { readData } from "@/lib/api/client";
import { isPermanentRefusal } from "@/lib/api/errors";
import { ISO_WEEKDAYS } from "@/lib/calendar/weekday";
import type { Unsubscribe } from "@/lib/device/subscription";
import {
  appendLectures,
  type LectureReference,
  MAX_LECTURE_COUNT,
  moveItem,
  type PlanGroup,
  type PlanItem,
  type StudyPlan,
} from "@/lib/plans/plan";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import type { CatalogueService } from "@/services/catalogue/catalogue-service";
import type { ProgressService } from "@/services/progress/progress-service";
import {
  createSyncedCollection,
  type SyncedCollection,
} from "@/services/sync/synced-collection";
import {
  type BaselineStore,
  createBaselineStore,
} from "@/store/progress-baselines";

import { recordBaselines } from "./baseline-recorder";

type PlanChanges = Partial<
  Pick<StudyPlan, "name" | "groupId" | "examDate" | "studyWeekdays">
>;

interface NewPlan {
  name: string;
  groupId?: string;
  lectures?: LectureReference[];
}

/** A change to a plan that another device has deleted is ignored. */
export interface PlanService extends AccountService {
  collection: SyncedCollection<StudyPlan>;
  groups: SyncedCollection<PlanGroup>;
  baselineStore: BaselineStore;
  create(plan: NewPlan): StudyPlan;
  update(planId: string, changes: PlanChanges): void;
  /** Skips the lectures that the plan has. Throws RangeError past MAX_LECTURE_COUNT. */
  addLectures(planId: string, lectures: LectureReference[]): void;
  moveLecture(planId: string, lectureId: string, toIndex: number): void;
  removeLecture(planId: string, lectureId: string): void;
  /** Pulls the changes of other devices, and caches the plans' courses for offline use. */
  sync(): Promise<void>;
}

function numberItems(items: PlanItem[]): PlanItem[] {
  if (items.length > MAX_LECTURE_COUNT) {
    throw new RangeError(
      `items has ${items.length} lectures; the limit is ${MAX_LECTURE_COUNT}`,
    );
  }
  return items.map((item, order) => ({ ...item, order }));
}

export function createPlanService(
  context: AccountContext,
  catalogue: CatalogueService,
  progress: ProgressService,
): PlanService {
  const { api, storage } = context;
  const baselineStore = createBaselineStore(storage);
  const groups = createSyncedCollection<PlanGroup>(context, {
    name: "planGroups",
    version: 1,
    push: (items) => readData(api.PUT("/plan-groups", { body: { items } })),
    pull: (cursor) =>
      readData(api.GET("/plan-groups", { params: { query: { cursor } } })),
  });
  const collection = createSyncedCollection<StudyPlan>(context, {
    name: "plans",
    version: 1,
    push: (items) => readData(api.PUT("/plans", { body: { items } })),
    pull: (cursor) =>
      readData(api.GET("/plans", { params: { query: { cursor } } })),
  });
  let stopRecording: Unsubscribe | undefined;

  function updateItems(
    planId: string,
    changeItems: (items: PlanItem[]) => PlanItem[],
  ): void {
    const plan = collection.get(planId);
    if (!plan) return;
    collection.save({ ...plan, items: numberItems(changeItems(plan.items)) });
  }

  async function prefetchCourses(): Promise<void> {
    const items = collection.list().flatMap((plan) => plan.items);
    for (const courseId of new Set(items.map((item) => item.courseId))) {
      await catalogue.loadCourse(courseId).catch((error: unknown) => {
        // A plan outlives a course that was withdrawn.
        if (!isPermanentRefusal(error)) throw error;
      });
    }
  }

  return {
    collection,
    groups,
    baselineStore,
    create: ({ name, groupId, lectures = [] }) =>
      collection.save({
        name,
        groupId: groupId ?? null,
        items: numberItems(appendLectures([], lectures)),
        examDate: null,
        studyWeekdays: ISO_WEEKDAYS,
      }),
    update(planId, changes) {
      const plan = collection.get(planId);
      if (plan) collection.save({ ...plan, ...changes });
    },
    addLectures: (planId, lectures) =>
      updateItems(planId, (items) => appendLectures(items, lectures)),
    moveLecture: (planId, lectureId, toIndex) =>
      updateItems(planId, (items) => moveItem(items, lectureId, toIndex)),
    removeLecture: (planId, lectureId) =>
      updateItems(planId, (items) =>
        items.filter((item) => item.lectureId !== lectureId),
      ),
    start() {
      stopRecording = recordBaselines(context, progress.store, baselineStore);
    },
    stop: () => stopRecording?.(),
    async sync() {
      await Promise.all([groups.sync(), collection.sync()]);
      await prefetchCourses();
    },
  };
}
