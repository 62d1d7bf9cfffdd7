import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import OtpTextInput from "react-native-otp-textinput";

import { joinClasses } from "@/components/ui/class-names";
import { DirectionView } from "@/components/ui/direction-view";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { getFieldBorderClass } from "@/components/ui/text-field";
import { CODE_LENGTH, extractCode } from "@/lib/auth/inputs";

interface CodeFieldProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

// iOS sends no touches to a view whose opacity is 0.01 or less, and pasting needs a long press.
const HIDDEN_INPUT_STYLE = {
  flex: 1,
  opacity: 0.02,
  color: "transparent",
  fontSize: 16,
};

/**
 * One hidden input over six drawn cells. The library's own cells truncate a pasted code,
 * reject Arabic-Indic digits and reverse in a right-to-left layout.
 */
export function CodeField({
  label,
  value,
  onChange,
  error,
}: Readonly<CodeFieldProps>): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View className="gap-2">
      <DirectionView direction="ltr">
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              testID="code-cell"
              className={joinClasses(
                "min-h-[60px] flex-1 items-center justify-center rounded-xl border-[1.5px] bg-fill",
                getFieldBorderClass(
                  Boolean(error),
                  isFocused && index === activeIndex,
                ),
              )}
            >
              <Text variant="heading" weight="semibold">
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <OtpTextInput
          autoFocus
          caretHidden
          aria-label={label}
          inputCount={1}
          inputCellLength={CODE_LENGTH}
          maxLength={undefined}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChange(extractCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          containerStyle={StyleSheet.absoluteFill}
          style={HIDDEN_INPUT_STYLE}
        />
      </DirectionView>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
