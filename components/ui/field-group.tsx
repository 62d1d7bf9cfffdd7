import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { FieldError } from "./field-error";
import { Text } from "./text";

interface FieldGroupProps extends ViewProps {
  label: string;
  error?: string;
}

/** A form field of several controls. The view props apply to the controls' container. */
export function FieldGroup({
  label,
  error,
  ...props
}: Readonly<FieldGroupProps>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <View role="group" aria-label={label} {...props} />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
