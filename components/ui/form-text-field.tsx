import type { ReactNode } from "react";
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

type FormTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error"
> &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    "control" | "name" | "rules"
  >;

/** A TextField bound to a react-hook-form string field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: Readonly<FormTextFieldProps<Values>>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
