import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { BottomSheet, type SheetProps } from "./bottom-sheet";
import { OptionRow, type OptionDetails } from "./option-row";
import type { SelectionProps } from "./selection";

type OptionSheetProps<Value> = SheetProps &
  PropsWithChildren &
  SelectionProps<Value, OptionDetails>;

/** Closes as soon as an option is chosen. `children` appear above the options. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: Readonly<OptionSheetProps<Value>>): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-2">
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={String(optionValue)}
            {...option}
            selected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
