import type { ReactNode } from "react";

import { FormTextField } from "@/components/ui/form-text-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { PaymentForm } from "@/hooks/payments/use-payment-form";
import { useLocalization } from "@/hooks/use-localization";

interface PaymentFieldsProps {
  form: PaymentForm;
  disabled: boolean;
}

const MAX_INPUT_LENGTH = 64;

export function PaymentFields({
  form: { control, method, methods, selectMethod, submission },
  disabled,
}: Readonly<PaymentFieldsProps>): ReactNode {
  const localization = useLocalization();
  const { fieldLabel, placeholder, hint } = method.getText(localization);

  return (
    <>
      {methods.length > 1 && (
        <SegmentedControl
          options={methods.map((option) => ({
            value: option.name,
            label: option.getText(localization).title,
          }))}
          value={method.name}
          onChange={selectMethod}
        />
      )}
      <FormTextField
        control={control}
        name="input"
        label={fieldLabel}
        placeholder={placeholder}
        hint={hint}
        direction="ltr"
        inputMode={method.inputMode}
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={disabled ? undefined : submission.run}
      />
    </>
  );
}
