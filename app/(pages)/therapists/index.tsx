import { TherapistListScreen } from "@/components/therapists/therapist-list-screen";

export default function TherapistsRoute() {
  return <TherapistListScreen />;
}
