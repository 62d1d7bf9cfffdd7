import { useEffect, useEffectEvent, type PropsWithChildren } from "react";

/** Stands in for the native sheet, whose host view ignores presses and never reports a dismissal under Jest. */
export function BottomSheet({
  index,
  onClose,
  children,
}: Readonly<PropsWithChildren<{ index: number; onClose: () => void }>>) {
  const reportDismissal = useEffectEvent(onClose);

  useEffect(() => {
    if (index < 0) reportDismissal();
  }, [index]);

  return index < 0 ? null : children;
}
