import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "./class-names";
import { FieldError } from "./field-error";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  hint?: string;
  /** Shows the length against `maxLength`. */
  showsCounter?: boolean;
};

export function getFieldBorderClass(
  hasError: boolean,
  isFocused: boolean,
): string {
  if (hasError) return "border-danger";
  return isFocused ? "border-accent" : "border-border";
}

export function TextField({
  label,
  error,
  hint,
  showsCounter = false,
  onFocus,
  onBlur,
  ...props
}: Readonly<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="caption" weight="semibold" className="shrink">
          {label}
        </Text>
        {showsCounter && (
          <Text variant="micro" tone="muted">
            {t("characterCount", {
              length: props.value?.length ?? 0,
              maxLength: props.maxLength,
            })}
          </Text>
        )}
      </View>
      <View
        className={joinClasses(
          "rounded-2xl border-[1.5px] bg-fill",
          getFieldBorderClass(Boolean(error), isFocused),
        )}
      >
        <TextInput
          aria-label={label}
          textAlignVertical={props.multiline ? "top" : "center"}
          {...props}
          className={
            props.multiline
              ? "max-h-48 min-h-28 px-4 py-3"
              : "min-h-[51px] px-4 py-2"
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
