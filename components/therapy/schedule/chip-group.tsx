import type { ReactNode } from "react";

import { Chip } from "@/components/ui/chips";
import { FieldGroup } from "@/components/ui/field-group";
import type { Option } from "@/components/ui/selection";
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
    <FieldGroup
      label={label}
      error={error}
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
    </FieldGroup>
  );
}
