import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/use-error-message";

import { BottomSheet, type SheetProps } from "./bottom-sheet";
import { Button } from "./button";
import { Notice } from "./notice";

interface ConfirmSheetProps extends SheetProps, PropsWithChildren {
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  destructive?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  onDismissed,
  children,
  ...sheetProps
}: Readonly<ConfirmSheetProps>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmAndClose(): Promise<void> {
    setErrorMessage(null);
    try {
      await onConfirm();
      sheetProps.onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      onDismissed={() => {
        setErrorMessage(null);
        onDismissed?.();
      }}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={destructive ? "danger" : "accent"}
            onPress={confirmAndClose}
          />
          <Button
            variant="plain"
            label={cancelLabel ?? t("actions.cancel")}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {children}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}
