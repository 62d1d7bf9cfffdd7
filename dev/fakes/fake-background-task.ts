import type { BackgroundTask } from "@/lib/device/background-task";

export interface FakeBackgroundTask extends BackgroundTask {
  isRegistered(): boolean;
  /** Runs the task as the system would: only while it is registered. */
  run(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let handler: (() => Promise<void>) | undefined;
  let isRegistered = false;

  return {
    define(nextHandler) {
      handler = nextHandler;
    },
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    isRegistered: () => isRegistered,
    async run() {
      if (isRegistered) await handler?.();
    },
  };
}
