import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { searchSavedTranscripts } from "@/services/transcripts/saved-search";
import { createSavedTranscripts } from "@/store/saved-transcripts";

/** A transcript whose cue at `index` starts at `index` ms. */
function createTranscript(language: "ar" | "en", texts: string[]) {
  const cues = texts.map((text, index) => ({
    startMs: index,
    endMs: index + 1,
    text,
  }));
  return { language, cues };
}

function saveLectures(
  lectures: Record<string, ReturnType<typeof createTranscript>[]>,
) {
  const saved = createSavedTranscripts(createMemoryStorage());
  for (const [id, transcripts] of Object.entries(lectures))
    saved.write(id, transcripts);
  const lectureIds = ["unsaved", ...Object.keys(lectures)];
  const search = (query: string, cursor: string | null = null) =>
    searchSavedTranscripts(saved, { lectureIds, query, cursor });
  return { saved, search };
}

function searchTexts(texts: string[], query: string) {
  const { search } = saveLectures({ first: [createTranscript("en", texts)] });
  return search(query).items.map(({ startMs, text }) => [startMs, text]);
}

it.each([
  ["احصاء", [0]],
  ["المبادئ", [0]],
  ["MEAN", [1, 2]],
  ["median mean", [2]],
  ["١٠٠%", [1]],
  ["ــ", []],
])("finds the cues that contain %s", (query, expectedIndexes) => {
  const texts = ["مبادئ\nالإِحْصَاء", "<b>100%</b> Mean", "The mean, the median"];
  expect(searchTexts(texts, query)).toEqual(
    expectedIndexes.map((index) => [index, texts[index]]),
  );
});

it("finds a phrase across two cues", () => {
  expect(
    searchTexts(["Now", "the standard", "deviation"], "standard deviation"),
  ).toEqual([[1, "the standard deviation"]]);
});

it("finds no phrase across three cues", () => {
  expect(
    searchTexts(["standard", "or", "deviation"], "standard deviation"),
  ).toEqual([]);
});

it("orders a lecture's matches by language, then by time", () => {
  const { search } = saveLectures({
    first: [
      createTranscript("ar", ["حمض", "DNA"]),
      createTranscript("en", ["DNA"]),
    ],
  });
  expect(search("dna").items).toMatchObject([
    { language: "ar", startMs: 1 },
    { language: "en", startMs: 0 },
  ]);
});

it("continues a full page with the next lecture", () => {
  const { search } = saveLectures({
    first: [createTranscript("en", Array(50).fill("mean"))],
    second: [createTranscript("en", ["mean"])],
  });
  expect(search("mean", search("mean").nextCursor)).toMatchObject({
    items: [{ lectureId: "second" }],
    nextCursor: null,
  });
});

it("removes the search text with its lecture", () => {
  const { saved } = saveLectures({ first: [createTranscript("en", ["mean"])] });
  saved.remove("first");
  expect(saved.readSearchTexts("first")).toEqual([]);
});
