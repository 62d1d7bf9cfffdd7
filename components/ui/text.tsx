import { Children, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import type { Direction } from "@/constants/preferences";
import {
  FONT_FAMILIES,
  type ColorToken,
  type FontWeight,
} from "@/constants/theme";
import { useDirection } from "@/hooks/use-direction";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { detectDirection } from "@/lib/i18n/bidi";

import { getDirectionProps } from "./direction-view";

// Large styles scale less, as the system's own do, so that a word still fits on a line at 200%.
const VARIANTS = {
  display: { fontSize: 56, weight: "semibold", maxScale: 1.2 },
  title: { fontSize: 30, weight: "bold", maxScale: 1.4 },
  heading: { fontSize: 22, weight: "bold", maxScale: 1.7 },
  section: { fontSize: 18, weight: "bold", maxScale: 2 },
  label: { fontSize: 16, weight: "semibold", maxScale: 2 },
  body: { fontSize: 15, weight: "regular", maxScale: 2 },
  caption: { fontSize: 13, weight: "regular", maxScale: 2 },
  micro: { fontSize: 12, weight: "medium", maxScale: 2 },
} as const;

// The dots of a final yeh reach 0.45 em below the baseline, and a ratio of 1.5 clips them.
const LINE_HEIGHT_RATIOS = { ltr: 1.5, rtl: 1.62 };
// After ص or س they reach lower still, and truncated text clips whatever leaves its box.
const RTL_OVERHANG_EM = 0.2;
const OPPOSITE_ALIGNMENTS = {
  start: "end",
  center: "center",
  end: "start",
} as const;

type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  /** Relative to the layout, whatever the direction of the content. */
  align?: "start" | "center" | "end";
  /** Fixes the order of content such as a code or a URL. The default is its first letter's. */
  direction?: Direction;
}

function detectContentDirection(children: ReactNode): Direction | null {
  return detectDirection(
    Children.toArray(children)
      .filter((child) => typeof child === "string")
      .join(""),
  );
}

export function Text({
  variant = "body",
  tone = "foreground",
  weight,
  align = "start",
  direction,
  style,
  ...props
}: Readonly<TextProps>): ReactNode {
  const colors = useThemeColors();
  const layoutDirection = useDirection();
  const textDirection =
    direction ?? detectContentDirection(props.children) ?? layoutDirection;
  const { fontSize, weight: defaultWeight, maxScale } = VARIANTS[variant];
  const overhang = Math.round(fontSize * RTL_OVERHANG_EM);
  const clipsOverhang = textDirection === "rtl" && Boolean(props.numberOfLines);

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      {...getDirectionProps(textDirection)}
      style={[
        {
          color: colors[tone],
          fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
          fontSize,
          lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[textDirection]),
          direction: textDirection,
          writingDirection: textDirection,
          textAlign:
            textDirection === layoutDirection
              ? align
              : OPPOSITE_ALIGNMENTS[align],
        },
        clipsOverhang && { paddingBottom: overhang, marginBottom: -overhang },
        style,
      ]}
    />
  );
}

/** A paragraph that a user wrote: it starts at the edge where its own script starts. */
export function UserText(props: Readonly<TextProps>): ReactNode {
  const layoutDirection = useDirection();
  const textDirection =
    detectContentDirection(props.children) ?? layoutDirection;
  return (
    <Text
      align={textDirection === layoutDirection ? "start" : "end"}
      {...props}
    />
  );
}
