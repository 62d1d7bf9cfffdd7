import { useRef } from "react";

interface DeferredAction {
  defer(action: () => void): void;
  /** A sheet's `onDismissed`. Does nothing unless an action was deferred. */
  run(): void;
}

/** For what must wait until a native sheet has left: another sheet, or leaving the sheet's page. */
export function useDeferredAction(): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    defer(action) {
      pendingAction.current = action;
    },
    run() {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
