import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "./class-names";
import { HorizontalScroll } from "./horizontal-scroll";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import type { SelectionProps } from "./selection";
import { Text } from "./text";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: "checkbox" | "radio";
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = "checkbox",
}: Readonly<ChipProps>): ReactNode {
  const contentTone = selected ? "background" : "foreground";

  return (
    <Pressable
      haptic
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center"
    >
      <View
        className={joinClasses(
          "flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2",
          selected ? "bg-foreground" : "bg-fill",
        )}
      >
        {icon && <Icon name={icon} size={15} tone={contentTone} />}
        <Text variant="caption" weight="medium" tone={contentTone}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function Chips<Value>({
  options,
  value,
  onChange,
}: Readonly<SelectionProps<Value>>): ReactNode {
  return (
    <HorizontalScroll role="radiogroup" className="gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalScroll>
  );
}

/** Chips for a parent's row that select one option or none: a press on the selected chip clears `value`. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: Readonly<SelectionProps<Value | undefined>>): ReactNode {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() =>
        onChange(option.value === value ? undefined : option.value)
      }
    />
  ));
}
