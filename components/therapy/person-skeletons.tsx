import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";

/** Stands in for a list of therapist or booking cards. */
export function PersonSkeletons(): ReactNode {
  return (
    <View className="gap-3">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-2 pt-2">
          <SkeletonList
            rowCount={1}
            thumbnailClassName="size-12 rounded-full"
          />
          <Skeleton className="h-5 w-28 rounded-full" />
        </Card>
      ))}
    </View>
  );
}
