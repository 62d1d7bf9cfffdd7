import type { ReactNode } from "react";

import { joinClasses } from "@/components/ui/class-names";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";

interface WeekdayToggleProps {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Narrower than a chip, so that a week fits on one line. */
export function WeekdayToggle({
  weekday,
  isSelected,
  onPress,
}: Readonly<WeekdayToggleProps>): ReactNode {
  const format = useFormat();

  return (
    <Pressable
      haptic
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={joinClasses(
        "min-h-12 min-w-11 grow justify-center rounded-xl px-1",
        isSelected ? "bg-primary" : "bg-fill",
      )}
    >
      <Text
        variant="micro"
        weight="semibold"
        tone={isSelected ? "on-color" : "foreground"}
        align="center"
      >
        {format.weekday(weekday, "short")}
      </Text>
    </Pressable>
  );
}
