import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/use-format";

import { joinClasses } from "./class-names";
import { HorizontalScroll } from "./horizontal-scroll";
import { OptionButtons } from "./option-buttons";
import { Pill } from "./pill";
import type { SelectionProps } from "./selection";
import { Text } from "./text";
import { useWindowSizeClass } from "./use-window-size-class";

export function Tabs<Value>(
  props: Readonly<SelectionProps<Value, { count?: number }>>,
): ReactNode {
  const format = useFormat();
  const { isNarrow } = useWindowSizeClass();

  return (
    <HorizontalScroll role="tablist" className={isNarrow ? "gap-3" : "gap-5"}>
      <OptionButtons
        {...props}
        role="tab"
        className="min-h-11 min-w-11"
        renderOption={({ label, count }, isSelected) => (
          <>
            <View className="grow flex-row items-center justify-center gap-1.5">
              <Text
                variant={isNarrow ? "body" : "label"}
                weight={isSelected ? "bold" : "medium"}
                tone={isSelected ? "foreground" : "muted"}
              >
                {label}
              </Text>
              {count ? (
                <Pill
                  label={format.number(count)}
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
          </>
        )}
      />
    </HorizontalScroll>
  );
}
