import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "./class-names";
import { OptionButtons } from "./option-buttons";
import type { SelectionProps } from "./selection";
import { Text } from "./text";

export function SegmentedControl<Value>(
  props: Readonly<SelectionProps<Value>>,
): ReactNode {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-track">
      <OptionButtons
        {...props}
        role="radio"
        className="min-h-11 shrink grow p-[3px]"
        renderOption={({ label }, isSelected) => (
          <View
            className={joinClasses(
              "grow justify-center rounded-[9px] px-3",
              isSelected ? "bg-background" : "bg-transparent",
            )}
          >
            <Text
              variant="caption"
              weight={isSelected ? "semibold" : "regular"}
              align="center"
            >
              {label}
            </Text>
          </View>
        )}
      />
    </View>
  );
}
