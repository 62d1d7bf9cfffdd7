import { useLocalSearchParams } from "expo-router";

import { TranscriptSearchScreen } from "@/components/transcripts/transcript-search-screen";

export default function TranscriptSearchRoute() {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <TranscriptSearchScreen courseId={courseId} />;
}
