import type { Tone } from "@/constants/theme";
import type { Phase } from "@/lib/focus/timer";

export const PHASE_TONES: Record<Phase, Tone> = {
  focus: "focus",
  short: "success",
  long: "accent",
};
