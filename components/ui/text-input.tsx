import type { ComponentProps, ReactNode } from "react";
import { TextInput as NativeTextInput } from "react-native";

import type { Direction } from "@/constants/preferences";
import { FONT_FAMILIES } from "@/constants/theme";
import { useDirection } from "@/hooks/use-direction";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { detectDirection } from "@/lib/i18n/bidi";

import { getDirectionProps } from "./direction-view";

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  /** Fixes the direction, for an address or a code. The default follows the typed text. */
  direction?: Direction;
};

/** An unframed input. A native input does not inherit the layout direction, so it is set here. */
export function TextInput({
  direction,
  style,
  ...props
}: Readonly<TextInputProps>): ReactNode {
  const colors = useThemeColors();
  const layoutDirection = useDirection();
  const textDirection =
    direction ?? detectDirection(props.value ?? "") ?? layoutDirection;

  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...props}
      {...getDirectionProps(textDirection)}
      style={[
        {
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          direction: textDirection,
          writingDirection: textDirection,
          // iOS resolves "start" to the left in an input, which it gives no layout direction.
          textAlign: textDirection === "rtl" ? "right" : "left",
          // The surrounding field draws the focus state.
          outlineStyle: "solid",
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
