import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TherapistScreen } from "@/components/therapists/therapist-screen";

export default function TherapistRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TherapistScreen therapistId={id} />;
}
