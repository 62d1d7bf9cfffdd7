import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";

interface CycleDotsProps {
  completedCount: number;
  cyclesBeforeLong: number;
  isOnBreak: boolean;
}

export function CycleDots({
  completedCount,
  cyclesBeforeLong,
  isOnBreak,
}: Readonly<CycleDotsProps>): ReactNode {
  const { t } = useTranslation("focus");
  const position = isOnBreak ? completedCount : completedCount + 1;
  // The setting can be lowered in the middle of a cycle.
  const total = Math.max(cyclesBeforeLong, position);

  return (
    <View
      accessible
      role="img"
      aria-label={t("timer.cycle", { position, total })}
      className="flex-row gap-2"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={joinClasses(
            "size-2 rounded-full",
            index < position ? "bg-focus" : "bg-track",
            index === completedCount && !isOnBreak && "opacity-40",
          )}
        />
      ))}
    </View>
  );
}
