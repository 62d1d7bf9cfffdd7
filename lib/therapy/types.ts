import type { Schemas } from "@/lib/api/types";

export type Booking = Schemas["BookingDetail"];
export type BookingPeriod = "upcoming" | "past";
export type Schedule = Schemas["Schedule"];
export type Rule = Schemas["RuleDetail"];
export type Slot = Schemas["SlotDetail"];
export type Therapist = Schemas["TherapistCard"];
export type SessionLanguage = Therapist["languages"][number];
export type Specialty = Therapist["specialties"][number];

export interface TherapistFilter {
  language?: SessionLanguage;
  specialty?: Specialty;
}
