import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import type { ColorToken, Tone } from "@/constants/theme";
import { usePendingAction } from "@/hooks/use-pending-action";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { joinClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { SOFT_BACKGROUNDS, SOLID_BACKGROUNDS } from "./tone-classes";

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown;
}

type ButtonVariant = "filled" | "tinted" | "plain";

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: "large" | "small";
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  accessibilityLabel?: string;
}

function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
  disabled: boolean,
): { background?: string; content: ColorToken } {
  if (variant === "plain") return { content: disabled ? "muted" : tone };
  if (disabled) return { background: "bg-track", content: "muted" };
  return variant === "filled"
    ? { background: SOLID_BACKGROUNDS[tone], content: "on-color" }
    : { background: SOFT_BACKGROUNDS[tone], content: tone };
}

export function Button({
  label,
  onPress,
  variant = "filled",
  tone = "accent",
  size = "large",
  icon,
  loading = false,
  disabled = false,
  className,
  accessibilityLabel = label,
}: Readonly<ButtonProps>): ReactNode {
  const colors = useThemeColors();
  const { isPending, run } = usePendingAction(onPress);
  const isBusy = loading || isPending;
  const isLarge = size === "large";
  const { background, content } = getButtonColors(variant, tone, disabled);

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={run}
      className={joinClasses(
        "max-w-full flex-row items-center justify-center gap-2 py-2",
        isLarge
          ? "min-h-[54px] rounded-button px-6"
          : "min-h-11 rounded-xl px-4",
        background,
        className,
      )}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[content]} />
        </View>
      ) : (
        icon && <Icon name={icon} size={isLarge ? 20 : 17} tone={content} />
      )}
      <Text
        variant={isLarge ? "label" : "body"}
        weight="semibold"
        tone={content}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
