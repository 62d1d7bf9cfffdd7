import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import type { LectureSuggestion } from "@/lib/home/suggestions";

import { CompactLectureCard, FeaturedLectureCard } from "./lecture-cards";

interface LectureSectionProps {
  title: string;
  /** At least one. The first is featured. */
  suggestions: LectureSuggestion[];
}

export function LectureSection({
  title,
  suggestions: [featured, ...others],
}: Readonly<LectureSectionProps>): ReactNode {
  return (
    <View className="gap-3 pt-1">
      <SectionHeader title={title} />
      <FeaturedLectureCard {...featured} />
      {others.map((suggestion) => (
        <CompactLectureCard key={suggestion.lecture.id} {...suggestion} />
      ))}
    </View>
  );
}

export function LectureSectionSkeleton(): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <Skeleton className="h-5 w-40" />
      <Skeleton className="h-52 rounded-2xl" />
      <SkeletonList rowCount={2} thumbnailClassName="h-14 w-20 rounded-xl" />
    </View>
  );
}
