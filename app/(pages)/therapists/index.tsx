export { TherapistListScreen as default } from "@/components/therapists/therapist-list-screen";
