import type { ReactNode } from "react";
import { View } from "react-native";

import { GRADIENTS, type Gradient } from "@/constants/theme";

import { Button, type ButtonAction } from "./button";
import { CenteredMessage } from "./centered-message";
import { joinClasses } from "./class-names";
import { DirectionView } from "./direction-view";
import { GradientSurface } from "./gradient-surface";
import { Icon, type IconName } from "./icon";
import { useWindowSizeClass } from "./use-window-size-class";

interface IllustrationProps {
  icon: IconName;
  gradient?: Gradient;
  sideIcons?: readonly [IconName, IconName];
}

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message?: string;
  action?: ButtonAction;
}

interface SideCardProps {
  icon?: IconName;
  gradient: Gradient;
  rotationDeg: number;
}

// A transform does not affect layout, so the margin removes the height that the scale frees.
const SMALL_ILLUSTRATION_STYLE = {
  transform: [{ scale: 0.7 }],
  marginVertical: -19,
};

function SideCard({
  icon,
  gradient,
  rotationDeg,
}: Readonly<SideCardProps>): ReactNode {
  return (
    <GradientSurface
      gradient={gradient}
      patternSize={28}
      className="mt-5 size-20 items-center justify-center rounded-2xl"
      style={{
        opacity: icon ? 1 : 0.3,
        transform: [{ rotate: `${rotationDeg}deg` }],
      }}
    >
      {icon && <Icon name={icon} size={28} tone="on-color" />}
    </GradientSurface>
  );
}

function Illustration({
  icon,
  gradient = GRADIENTS.blue,
  sideIcons,
}: Readonly<IllustrationProps>): ReactNode {
  return (
    <DirectionView
      aria-hidden
      direction="ltr"
      className="h-32 flex-row items-center justify-center"
    >
      <SideCard
        icon={sideIcons?.[0]}
        gradient={sideIcons ? GRADIENTS.teal : gradient}
        rotationDeg={-12}
      />
      <View className="z-10 -mx-6 rounded-[28px] bg-background p-1">
        <GradientSurface
          gradient={gradient}
          patternSize={34}
          className="size-[102px] items-center justify-center rounded-3xl"
        >
          <Icon name={icon} size={42} tone="on-color" />
        </GradientSurface>
      </View>
      <SideCard
        icon={sideIcons?.[1]}
        gradient={sideIcons ? GRADIENTS.orange : gradient}
        rotationDeg={12}
      />
    </DirectionView>
  );
}

export function EmptyState({
  title,
  message,
  action,
  ...illustration
}: Readonly<EmptyStateProps>): ReactNode {
  const { isShort } = useWindowSizeClass();

  return (
    <View
      className={joinClasses(
        "grow items-center justify-center px-4",
        isShort ? "gap-3 py-3" : "gap-5 py-8",
      )}
    >
      <View style={isShort ? SMALL_ILLUSTRATION_STYLE : undefined}>
        <Illustration {...illustration} />
      </View>
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} className="min-w-56" />}
    </View>
  );
}
