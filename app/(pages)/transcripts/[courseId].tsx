import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TranscriptSearchScreen } from "@/components/transcripts/transcript-search-screen";

export default function TranscriptSearchRoute(): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <TranscriptSearchScreen courseId={courseId} />;
}
