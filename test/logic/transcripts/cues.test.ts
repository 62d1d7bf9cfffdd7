import { splitSearchTerms } from "@/lib/i18n/search-text";
import { markMatchingWords } from "@/lib/transcripts/search";
import {
  findCurrentCueIndex,
  getCaptionText,
  selectTranscript,
} from "@/lib/transcripts/transcript";

const cues = [
  { startMs: 1001, endMs: 6000, text: "مبادئ الإِحْصَاء" },
  { startMs: 4000, endMs: 5000, text: "<b>100%</b> Mean" },
  { startMs: 9000, endMs: 9500, text: "The mean and the median" },
];
const transcripts = [{ language: "ar" as const, cues }];

it.each([
  [0, ""],
  [4.5, "مبادئ الإِحْصَاء\n<b>100%</b> Mean"],
  [5.5, "مبادئ الإِحْصَاء"],
  [6, ""],
])("captions %s s with the cues that cover it", (positionSec, expected) => {
  expect(getCaptionText(cues, positionSec)).toBe(expected);
});

it.each([
  [0, -1],
  [1001 / 1000, 0],
  [7, 1],
])("finds the current cue at %s s", (positionSec, expected) => {
  expect(findCurrentCueIndex(cues, positionSec)).toBe(expected);
});

it("falls back to a transcript in the other language", () => {
  expect(selectTranscript(transcripts, "en")?.language).toBe("ar");
});

it("marks the whole word that contains a term", () => {
  const words = markMatchingWords(cues[0].text, splitSearchTerms("احصاء"));
  expect(words.filter((word) => word.isMatch)).toEqual([
    { text: "الإِحْصَاء", isMatch: true },
  ]);
});
