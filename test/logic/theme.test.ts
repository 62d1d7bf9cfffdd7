import { readFileSync } from "node:fs";

import {
  BRAND_GRADIENT,
  THEME_COLORS,
  TONES,
  type ColorToken,
} from "@/constants/theme";

const MIN_CONTRAST_RATIO = 4.5;
const GROUNDS = [
  "background",
  "grouped-background",
  "surface",
  "sheet",
  "fill",
] as const;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ...(["foreground", "muted", ...TONES] as const).flatMap((text) =>
    GROUNDS.map((ground): [ColorToken, ColorToken] => [text, ground]),
  ),
  ...TONES.flatMap((tone): [ColorToken, ColorToken][] => [
    [tone, `${tone}-soft`],
    ["muted", `${tone}-soft`],
    ["on-color", `${tone}-solid`],
  ]),
  ["muted", "border"],
];

it.each(["light", "dark"] as const)(
  "meets WCAG AA for every %s text pair",
  (scheme) => {
    const colors = THEME_COLORS[scheme];
    const failingPairs = TEXT_PAIRS.filter(
      ([text, ground]) =>
        getContrastRatio(colors[text], colors[ground]) < MIN_CONTRAST_RATIO,
    );
    expect(failingPairs).toEqual([]);
  },
);

it.each(BRAND_GRADIENT)(
  "meets WCAG AA for white text on the brand colour %s",
  (color) => {
    expect(
      getContrastRatio(THEME_COLORS.light["on-color"], color),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

it("has a class for exactly the tokens that the theme defines", () => {
  const classTokens = [
    ...readFileSync("global.css", "utf8").matchAll(
      /--color-([\w-]+): var\(--\1\)/g,
    ),
  ].map((match) => match[1]);
  expect(classTokens.sort()).toEqual(Object.keys(THEME_COLORS.light).sort());
});
