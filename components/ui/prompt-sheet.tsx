import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/use-error-message";
import { usePendingAction } from "@/hooks/use-pending-action";

import { BottomSheet, type SheetProps } from "./bottom-sheet";
import { Button } from "./button";
import { FormTextField } from "./form-text-field";

interface PromptSheetProps extends SheetProps {
  label: string;
  maxLength: number;
  initialValue?: string;
  placeholder?: string;
  multiline?: boolean;
  submitLabel?: string;
  /** Receives trimmed, non-empty text. The sheet closes when this resolves. */
  onSubmit: (text: string) => unknown;
}

/** A dismissed sheet keeps its draft until it is submitted or `initialValue` changes. */
export function PromptSheet({
  label,
  maxLength,
  initialValue = "",
  placeholder,
  multiline = false,
  submitLabel,
  onSubmit,
  ...sheetProps
}: Readonly<PromptSheetProps>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, reset } = useForm({
    values: { text: initialValue },
  });
  const isBlank = useWatch({ control, name: "text" }).trim() === "";

  const submit = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text.trim());
      sheetProps.onClose();
      reset();
    } catch (error) {
      setError("text", { message: getErrorMessage(error) });
    }
  });
  const submission = usePendingAction(submit);

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          label={submitLabel ?? t("actions.save")}
          disabled={isBlank}
          loading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        maxLength={maxLength}
        multiline={multiline}
        showsCounter={multiline}
        onSubmitEditing={multiline || isBlank ? undefined : submission.run}
      />
    </BottomSheet>
  );
}
