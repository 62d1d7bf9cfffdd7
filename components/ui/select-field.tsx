import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/use-format";

import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface SelectFieldProps {
  label: string;
  /** The label of the chosen option. */
  value?: string;
  placeholder: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a TextField and opens a sheet of options. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  disabled = false,
}: Readonly<SelectFieldProps>): ReactNode {
  const format = useFormat();

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="caption" weight="semibold">
        {label}
      </Text>
      <Pressable
        aria-label={format.list([label, value ?? placeholder])}
        disabled={disabled}
        onPress={() => onPress()}
        className="min-h-[54px] flex-row items-center gap-3 rounded-2xl border-[1.5px] border-border bg-fill px-4 py-2"
      >
        <Text
          variant="label"
          weight="regular"
          tone={value ? "foreground" : "muted"}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        {!disabled && <Icon name="chevron-down" size={18} tone="muted" />}
      </Pressable>
    </View>
  );
}
