import { useLocalSearchParams } from "expo-router";

import { TherapistScreen } from "@/components/therapists/therapist-screen";

export default function TherapistRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TherapistScreen therapistId={id} />;
}
