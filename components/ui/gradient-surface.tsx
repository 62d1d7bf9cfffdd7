import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { BRAND_GRADIENT, type Gradient } from "@/constants/theme";

import { joinClasses } from "./class-names";
import { StarPattern } from "./star-pattern";

interface GradientSurfaceProps extends ViewProps {
  gradient?: Gradient;
  /** The star tile's size; 0 draws no pattern. */
  patternSize?: number;
}

export function GradientSurface({
  gradient = BRAND_GRADIENT,
  patternSize = 44,
  className,
  children,
  ...props
}: Readonly<GradientSurfaceProps>): ReactNode {
  return (
    <View {...props} className={joinClasses("overflow-hidden", className)}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      >
        {patternSize > 0 && <StarPattern tileSize={patternSize} />}
      </LinearGradient>
      {children}
    </View>
  );
}
