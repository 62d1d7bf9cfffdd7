import type { ReactNode } from "react";
import { View } from "react-native";

import { GRADIENTS, type Gradient } from "@/constants/theme";

import { Button, type ButtonAction } from "./button";
import { CenteredMessage } from "./centered-message";
import { DirectionView } from "./direction-view";
import { GradientSurface } from "./gradient-surface";
import { Icon, type IconName } from "./icon";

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
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-8">
      <Illustration {...illustration} />
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} className="min-w-56" />}
    </View>
  );
}
