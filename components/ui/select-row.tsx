import { useState, type ReactNode } from "react";

import type { TileColor } from "@/constants/theme";

import type { IconName } from "./icon";
import type { OptionDetails } from "./option-row";
import { OptionSheet } from "./option-sheet";
import { Row } from "./row";
import type { SelectionProps } from "./selection";

interface SelectRowProps<Value> extends SelectionProps<Value, OptionDetails> {
  icon: IconName;
  color: TileColor;
  label: string;
}

/** A settings row that shows the current option and opens a sheet of the others. */
export function SelectRow<Value>({
  icon,
  color,
  label,
  ...selection
}: Readonly<SelectRowProps<Value>>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const currentOption = selection.options.find(
    (option) => option.value === selection.value,
  );

  return (
    <>
      <Row
        icon={icon}
        color={color}
        label={label}
        value={currentOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...selection}
        title={label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
