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

export const BOOKING_PERIODS: BookingPeriod[] = ["upcoming", "past"];
export const SESSION_DURATION_SEC = 50 * 60;
export const REFUND_NOTICE_HOURS = 24;
export const SESSION_LANGUAGES: SessionLanguage[] = ["ar", "en", "fr"];
export const SPECIALTIES: Specialty[] = [
  "exam_anxiety",
  "anxiety",
  "depression",
  "stress",
  "burnout",
  "sleep",
  "relationships",
  "family",
  "grief",
  "self_esteem",
  "homesickness",
  "attention",
];
