import type { ReactNode } from "react";

import type { ColorToken } from "@/constants/theme";

import { joinClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";

const BACKGROUNDS = {
  plain: undefined,
  filled: "bg-fill",
  overlay: "bg-scrim",
};

export type IconButtonVariant = keyof typeof BACKGROUNDS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  tone?: ColorToken;
  /** The icon's size; the target is at least 44 points. */
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  size = 24,
  disabled = false,
  className,
}: Readonly<IconButtonProps>): ReactNode {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        "min-h-11 min-w-11 items-center justify-center rounded-full p-2",
        BACKGROUNDS[variant],
        disabled && "opacity-40",
        className,
      )}
    >
      <Icon
        name={icon}
        size={size}
        tone={tone ?? (variant === "overlay" ? "on-color" : "foreground")}
      />
    </Pressable>
  );
}
