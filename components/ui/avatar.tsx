import type { ReactNode } from "react";

import { getInitials } from "@/lib/format/initials";
import { getGradient } from "@/lib/gradient";

import { GradientSurface } from "./gradient-surface";
import { Text } from "./text";

interface AvatarProps {
  name: string;
  /** Keeps the colour when the name changes with the language. */
  id?: string;
  size?: number;
}

export function Avatar({
  name,
  id = name,
  size = 40,
}: Readonly<AvatarProps>): ReactNode {
  return (
    <GradientSurface
      aria-hidden
      gradient={getGradient(id)}
      patternSize={0}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        weight="semibold"
        tone="on-color"
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </GradientSurface>
  );
}
