import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { IconButton } from "@/components/ui/icon-button";
import { getFieldBorderClass } from "@/components/ui/text-field";
import { TextInput } from "@/components/ui/text-input";
import { FONT_FAMILIES } from "@/constants/theme";
import { useHaptics } from "@/hooks/use-haptics";

interface StepperProps {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: string;
  hasError: boolean;
  size: keyof typeof SIZES;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

const SIZES = {
  small: { fontSize: 18, className: "min-h-11 w-14" },
  large: { fontSize: 40, className: "min-h-20 w-40" },
};

/** A number that can be typed, between two buttons that step it. */
export function Stepper({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  hasError,
  size,
  onChangeText,
  onStep,
}: Readonly<StepperProps>): ReactNode {
  const haptics = useHaptics();
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, className } = SIZES[size];

  function handleStep(direction: 1 | -1): void {
    haptics.playSelection();
    onStep(direction);
  }

  return (
    <View className="flex-row items-center justify-center gap-2">
      <IconButton
        variant="filled"
        icon="remove"
        size={20}
        label={decreaseLabel}
        onPress={() => handleStep(-1)}
      />
      <View
        className={joinClasses(
          "rounded-2xl border-[1.5px]",
          getFieldBorderClass(hasError, isFocused),
        )}
      >
        <TextInput
          selectTextOnFocus
          aria-label={label}
          direction="ltr"
          keyboardType="number-pad"
          maxLength={5}
          maxFontSizeMultiplier={1.3}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={joinClasses("p-0", className)}
          style={{
            fontSize,
            fontFamily: FONT_FAMILIES.semibold,
            textAlign: "center",
          }}
        />
      </View>
      <IconButton
        variant="filled"
        icon="add"
        size={20}
        label={increaseLabel}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}
