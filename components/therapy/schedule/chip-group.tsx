import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";
import { FieldError } from "@/components/ui/field-error";
import type { Option } from "@/components/ui/selection";
import { Text } from "@/components/ui/text";
import { toggleItem } from "@/components/ui/toggle-item";

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  error?: string;
}

/** A field that selects any number of its options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: Readonly<ChipGroupProps<Value>>): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <View
        role="group"
        aria-label={label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        ))}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
