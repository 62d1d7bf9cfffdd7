import { useState } from "react";

export interface SheetSubject<Subject> {
  /** Remains after `onClose`, for the closing animation. */
  subject: Subject | null;
  visible: boolean;
  open(subject: Subject): void;
  onClose(): void;
}

/** The state of one sheet that serves every item of a list, and outlives an item that it removes. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [visible, setVisible] = useState(false);

  return {
    subject,
    visible,
    open(nextSubject) {
      setSubject(nextSubject);
      setVisible(true);
    },
    onClose: () => setVisible(false),
  };
}
