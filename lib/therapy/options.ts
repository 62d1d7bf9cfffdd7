import type { BookingPeriod, SessionLanguage, Specialty } from "./types";

/** Takes a record, so that the type check fails when the API adds or removes a member. */
function listMembers<Member extends string>(
  members: Record<Member, true>,
): Member[] {
  return Object.keys(members) as Member[];
}

export const BOOKING_PERIODS: BookingPeriod[] = ["upcoming", "past"];

export const SESSION_LANGUAGES = listMembers<SessionLanguage>({
  ar: true,
  en: true,
  fr: true,
});

export const SPECIALTIES = listMembers<Specialty>({
  exam_anxiety: true,
  anxiety: true,
  depression: true,
  stress: true,
  burnout: true,
  sleep: true,
  relationships: true,
  family: true,
  grief: true,
  self_esteem: true,
  homesickness: true,
  attention: true,
});
