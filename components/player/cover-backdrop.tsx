import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/components/ui/cover";

/** Takes the place of the picture, in the colour of the course. */
export function CoverBackdrop({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0 bg-video">
      <Cover id={courseId} iconSize={48} className="flex-1" />
    </View>
  );
}
