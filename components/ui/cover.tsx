import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MOTION_DURATION_MS } from "@/constants/theme";
import { getGradient } from "@/lib/gradient";

import { joinClasses } from "./class-names";
import { GradientSurface } from "./gradient-surface";
import { Icon, type IconName } from "./icon";

interface CoverProps extends PropsWithChildren {
  /** The course id, which selects the gradient. */
  id: string;
  icon?: IconName;
  iconSize?: number;
  /** Drawn over the gradient, which remains while the image loads or if it fails. */
  imageUrl?: string | null;
  className?: string;
}

export function Cover({
  id,
  icon,
  iconSize = 36,
  imageUrl,
  className,
  children,
}: Readonly<CoverProps>): ReactNode {
  return (
    <GradientSurface
      gradient={getGradient(id)}
      patternSize={Math.min(48, Math.max(28, iconSize))}
      className={joinClasses("items-center justify-center", className)}
    >
      {icon && <Icon name={icon} size={iconSize} tone="on-color" />}
      {imageUrl ? (
        <Image
          alt=""
          source={imageUrl}
          recyclingKey={id}
          transition={MOTION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </GradientSurface>
  );
}
