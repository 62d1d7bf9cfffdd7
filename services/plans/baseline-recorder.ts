import { isSameDay } from "date-fns/isSameDay";

import { getLocalDate } from "@/lib/calendar/local-date";
import type { Unsubscribe } from "@/lib/device/subscription";
import { UNWATCHED } from "@/lib/plans/study-tasks";
import type { AccountContext } from "@/services/account/context";
import type { ProgressStore } from "@/store/progress";
import {
  type BaselineStore,
  selectBaselines,
} from "@/store/progress-baselines";

/** Stores a lecture's previous progress when it is first watched today, on any device. */
export function recordBaselines(
  { adapters, clock }: AccountContext,
  progressStore: ProgressStore,
  baselineStore: BaselineStore,
): Unsubscribe {
  return progressStore.subscribe((current, previous) => {
    const today = getLocalDate(adapters.clock.getTimeMs());
    const baselines = selectBaselines(baselineStore.getState(), today);
    const rows = Object.values(current.byLectureId).filter(
      (row) =>
        row !== previous.byLectureId[row.lectureId] &&
        !baselines[row.lectureId] &&
        isSameDay(row.updatedAt, clock.getTimeMs()),
    );
    if (rows.length === 0) return;

    const byLectureId = { ...baselines };
    for (const { lectureId } of rows) {
      const { positionSec, completed } =
        previous.byLectureId[lectureId] ?? UNWATCHED;
      byLectureId[lectureId] = { positionSec, completed };
    }
    baselineStore.setState({ date: today, byLectureId });
  });
}
