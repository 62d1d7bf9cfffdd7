import "intl-pluralrules";

import { findParityProblems } from "@/scripts/translation-parity";

const englishPlural = { count_one: "1 day", count_other: "{{count}} days" };
const arabicPlural = {
  count_zero: "لا أيام",
  count_one: "يوم واحد",
  count_two: "يومان",
  count_few: "{{count}} أيام",
  count_many: "{{count}} يومًا",
  count_other: "{{count}} يوم",
};

it("accepts the plural forms of each language", () => {
  const problems = findParityProblems({ en: englishPlural, ar: arabicPlural });

  expect(problems).toEqual([]);
});

it("reports an empty plural form", () => {
  const problems = findParityProblems({
    en: englishPlural,
    ar: { ...arabicPlural, count_two: "" },
  });

  expect(problems).toEqual(["ar lacks count_two"]);
});

it("reports a nested key that only one language has", () => {
  const problems = findParityProblems({
    en: {},
    ar: { tabs: { home: "الرئيسية" } },
  });

  expect(problems).toEqual(["en lacks tabs.home"]);
});

it("reports a placeholder that a translation omits", () => {
  const problems = findParityProblems({
    en: { greeting: "Hello, {{name}}" },
    ar: { greeting: "مرحبًا" },
  });

  expect(problems).toEqual([
    "the placeholders of greeting differ: [name] and []",
  ]);
});
