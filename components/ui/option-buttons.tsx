import type { ReactNode } from "react";

import { Pressable } from "./pressable";
import type { Option, SelectionProps } from "./selection";

interface OptionButtonsProps<Value, Details> extends SelectionProps<
  Value,
  Details
> {
  role: "radio" | "tab";
  className: string;
  renderOption: (
    option: Option<Value> & Details,
    isSelected: boolean,
  ) => ReactNode;
}

/** One button for each option. The parent supplies the layout and the group's role. */
export function OptionButtons<Value, Details>({
  options,
  value,
  onChange,
  role,
  className,
  renderOption,
}: Readonly<OptionButtonsProps<Value, Details>>): ReactNode {
  return options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Pressable
        key={String(option.value)}
        haptic
        role={role}
        aria-checked={role === "radio" ? isSelected : undefined}
        aria-selected={role === "tab" ? isSelected : undefined}
        onPress={() => onChange(option.value)}
        className={className}
      >
        {renderOption(option, isSelected)}
      </Pressable>
    );
  });
}
