import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/use-format";

import { joinClasses } from "./class-names";
import { HorizontalScroll } from "./horizontal-scroll";
import { Pill } from "./pill";
import { Pressable } from "./pressable";
import type { SelectionProps } from "./selection";
import { Text } from "./text";

export function Tabs<Value>({
  options,
  value,
  onChange,
}: Readonly<SelectionProps<Value, { count?: number }>>): ReactNode {
  const format = useFormat();

  return (
    <HorizontalScroll role="tablist" className="gap-5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            haptic
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11"
          >
            <View className="grow flex-row items-center justify-center gap-1.5">
              <Text
                variant="label"
                weight={isSelected ? "bold" : "medium"}
                tone={isSelected ? "foreground" : "muted"}
              >
                {option.label}
              </Text>
              {option.count ? (
                <Pill
                  label={format.number(option.count)}
                  tone={isSelected ? "accent" : "neutral"}
                />
              ) : null}
            </View>
            <View
              className={joinClasses(
                "h-0.5 rounded-full",
                isSelected ? "bg-accent" : "bg-transparent",
              )}
            />
          </Pressable>
        );
      })}
    </HorizontalScroll>
  );
}
