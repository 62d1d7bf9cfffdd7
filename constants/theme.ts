export const TONES = [
  "accent",
  "browse",
  "success",
  "focus",
  "therapy",
  "warning",
  "danger",
] as const;

/** A tone has three tokens: `tone` for text, `tone-soft` behind it and `tone-solid` under white. */
export type Tone = (typeof TONES)[number];

const SHARED_COLORS = {
  primary: "#2563EB",
  "on-color": "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.4)",
  glass: "rgba(255, 255, 255, 0.2)",
  video: "#000000",
  "accent-solid": "#2563EB",
  "browse-solid": "#8B3FD9",
  "success-solid": "#15803D",
  "focus-solid": "#D13328",
  "therapy-solid": "#0F766E",
  "warning-solid": "#B45309",
  "danger-solid": "#C81E1E",
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: "#FFFFFF",
  "grouped-background": "#F5F5F5",
  surface: "#FFFFFF",
  sheet: "#FFFFFF",
  fill: "#F5F5F6",
  border: "#E9E9EB",
  track: "#E4E4E7",
  foreground: "#171717",
  muted: "#666666",
  accent: "#2563EB",
  "accent-soft": "#EAF1FE",
  browse: "#8B3FD9",
  "browse-soft": "#F4ECFD",
  success: "#15803D",
  "success-soft": "#E9F7EE",
  focus: "#D13328",
  "focus-soft": "#FEF2F0",
  therapy: "#0F766E",
  "therapy-soft": "#E1F4F1",
  warning: "#B45309",
  "warning-soft": "#FEF4E6",
  danger: "#C81E1E",
  "danger-soft": "#FDECEC",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: "#151718",
  "grouped-background": "#151718",
  surface: "#262626",
  sheet: "#191B1D",
  fill: "#222426",
  border: "#333536",
  track: "#3A3C3E",
  foreground: "#F5F5F5",
  muted: "#A3A3A3",
  accent: "#60A5FA",
  "accent-soft": "#1E2D42",
  browse: "#C084FC",
  "browse-soft": "#2F2540",
  success: "#4ADE80",
  "success-soft": "#1A3324",
  focus: "#FF7A6E",
  "focus-soft": "#3A2423",
  therapy: "#2DD4BF",
  "therapy-soft": "#163331",
  warning: "#FBBF24",
  "warning-soft": "#342C17",
  danger: "#F87171",
  "danger-soft": "#3A2224",
};

/** The only definition of the token values; global.css turns their names into classes. */
export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Gradient = readonly [start: string, end: string];

export const GRADIENTS = {
  blue: ["#4F8DF5", "#4453D6"],
  teal: ["#22B8A6", "#0E7C86"],
  pink: ["#F0699F", "#B4357F"],
  orange: ["#F7A83B", "#DD6420"],
  purple: ["#A66BF5", "#6A3FD1"],
} as const satisfies Record<string, Gradient>;

/** Darker than the blue cover, so that white body text on it meets WCAG AA. */
export const BRAND_GRADIENT: Gradient = ["#2F6CE8", "#4340C9"];

export const TILE_COLORS = {
  blue: "#0A7AFF",
  green: "#2DB350",
  teal: "#14A899",
  red: "#F5402F",
  orange: "#F58A07",
  purple: "#A652DE",
  indigo: "#5856D6",
  pink: "#E5488C",
  gray: "#85858B",
};

export type TileColor = keyof typeof TILE_COLORS;

export const FONT_FAMILIES = {
  regular: "IBMPlexSansArabic_400Regular",
  medium: "IBMPlexSansArabic_500Medium",
  semibold: "IBMPlexSansArabic_600SemiBold",
  bold: "IBMPlexSansArabic_700Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const GUTTER = 24;
export const MOTION_DURATION_MS = 200;
