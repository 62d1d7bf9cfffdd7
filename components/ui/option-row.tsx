import type { ReactNode } from "react";

import { useFormat } from "@/hooks/use-format";

import { joinClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { RowText } from "./row-text";

export interface OptionDetails {
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface OptionRowProps extends OptionDetails {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  selected,
  onPress,
  disabled = false,
}: Readonly<OptionRowProps>): ReactNode {
  const format = useFormat();

  return (
    <Pressable
      haptic
      role="radio"
      aria-label={format.list([label, description])}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        "min-h-14 flex-row items-center gap-3 rounded-2xl border-[1.5px] px-4 py-2.5",
        selected
          ? "border-accent bg-accent-soft"
          : "border-transparent bg-fill",
      )}
    >
      {icon && <Icon name={icon} tone={selected ? "accent" : "muted"} />}
      <RowText
        label={label}
        description={description}
        variant="label"
        weight={selected ? "semibold" : "medium"}
        tone={disabled ? "muted" : "foreground"}
      />
      <Icon
        name={selected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        tone={selected ? "accent" : "muted"}
      />
    </Pressable>
  );
}
