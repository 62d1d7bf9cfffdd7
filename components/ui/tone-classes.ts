import type { Tone } from "@/constants/theme";

// Tailwind generates only the class names that appear in full in the source.
export const SOFT_BACKGROUNDS: Record<Tone, string> = {
  accent: "bg-accent-soft",
  browse: "bg-browse-soft",
  success: "bg-success-soft",
  focus: "bg-focus-soft",
  therapy: "bg-therapy-soft",
  warning: "bg-warning-soft",
  danger: "bg-danger-soft",
};

export const SOLID_BACKGROUNDS: Record<Tone, string> = {
  accent: "bg-accent-solid",
  browse: "bg-browse-solid",
  success: "bg-success-solid",
  focus: "bg-focus-solid",
  therapy: "bg-therapy-solid",
  warning: "bg-warning-solid",
  danger: "bg-danger-solid",
};
