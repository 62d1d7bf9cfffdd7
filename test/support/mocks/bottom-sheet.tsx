import { useImperativeHandle, type PropsWithChildren, type Ref } from "react";

interface BottomSheetProps extends PropsWithChildren {
  ref: Ref<{ close(): void }>;
  onClose: () => void;
}

/** Stands in for the native sheet, whose host view ignores presses and never reports a dismissal under Jest. */
export function BottomSheet({
  ref,
  onClose,
  children,
}: Readonly<BottomSheetProps>) {
  useImperativeHandle(ref, () => ({ close: onClose }));

  return children;
}
