import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTask } from "../background-task";

const TASK_NAME = "poll-notifications";
// The shortest interval that Android allows. iOS chooses its own.
const MINIMUM_INTERVAL_MIN = 15;

export const nativeBackgroundTask: BackgroundTask = {
  define(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
