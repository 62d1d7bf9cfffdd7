import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/components/ui/cover";

/** Replaces the video frame with the course's cover gradient. */
export function CoverBackdrop({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0 bg-video">
      <Cover id={courseId} iconSize={48} className="flex-1" />
    </View>
  );
}
