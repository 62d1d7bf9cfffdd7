import { useRef, useState } from "react";

export interface PendingAction {
  isPending: boolean;
  run(): Promise<void>;
}

/** Tracks the promise that `action` returns, and ignores `run` until that promise settles. */
export function usePendingAction(action?: () => unknown): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the state update is rendered.
  const isPendingRef = useRef(false);

  async function run(): Promise<void> {
    if (isPendingRef.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    await result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, run };
}
