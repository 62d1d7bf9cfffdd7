import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "./class-names";
import { Pressable } from "./pressable";
import type { SelectionProps } from "./selection";
import { Text } from "./text";

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: Readonly<SelectionProps<Value>>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-track">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            haptic
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow p-[3px]"
          >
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
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
