import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AccessActions } from "@/components/course/access-actions";
import { UserText } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";

import type { LectureActionProps } from "./lecture-action-props";
import { LectureHeading } from "./lecture-heading";

/** Offers the course to a student who opened one of its lectures without buying it. */
export function LockedDetails({
  course,
  lecture,
  onBuy,
}: Readonly<LectureActionProps & { onBuy: () => void }>): ReactNode {
  const format = useFormat();

  return (
    <>
      <ScrollView
        className="flex-1"
        contentContainerClassName="gap-4 px-6 py-4"
      >
        <LectureHeading course={course} lecture={lecture} />
        <UserText tone="muted">
          {format.localize(course, "description")}
        </UserText>
      </ScrollView>
      <View className="gap-2 px-6 py-3">
        <AccessActions course={course} onBuy={onBuy} />
      </View>
    </>
  );
}
