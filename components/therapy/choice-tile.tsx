import type { ReactNode } from "react";

import { joinClasses } from "@/components/ui/class-names";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";

interface ChoiceTileProps {
  label: string;
  caption?: string;
  selected: boolean;
  onPress: () => void;
}

/** One option of a grid of times. It fills its cell. */
export function ChoiceTile({
  label,
  caption,
  selected,
  onPress,
}: Readonly<ChoiceTileProps>): ReactNode {
  const format = useFormat();

  return (
    <Pressable
      haptic
      role="radio"
      aria-label={format.list([label, caption])}
      aria-checked={selected}
      onPress={() => onPress()}
      className={joinClasses(
        "min-h-12 grow items-center justify-center rounded-xl border-[1.5px] px-1",
        selected ? "border-therapy bg-therapy-soft" : "border-border",
      )}
    >
      <Text
        weight="semibold"
        align="center"
        tone={selected ? "therapy" : "foreground"}
      >
        {label}
      </Text>
      {caption ? (
        <Text variant="micro" tone="therapy" align="center">
          {caption}
        </Text>
      ) : null}
    </Pressable>
  );
}
