import * as fc from "fast-check";

import { normalizeDigits, toArabicIndicDigits } from "@/lib/format/digits";
import { getInitials } from "@/lib/format/initials";
import { getLocalization } from "@/lib/i18n/localization";

const english = getLocalization({ language: "en", digits: "arabic" }).format;
const arabic = getLocalization({ language: "ar", digits: "arabic" }).format;
const westernArabic = getLocalization({
  language: "ar",
  digits: "western",
}).format;

describe("numbers", () => {
  it.each([
    [english, "1,234.5"],
    [arabic, "١٬٢٣٤٫٥"],
    [westernArabic, "1,234.5"],
  ])("follows the language and digit setting (%#)", (format, expected) => {
    expect(format.number(1234.5)).toBe(expected);
  });

  it("does not round an incomplete fraction up to 100%", () => {
    expect([0.996, 1].map(english.percent)).toEqual(["99%", "100%"]);
  });

  it("normalises Arabic-Indic and Persian digits", () => {
    expect(normalizeDigits("١٨:٣٠ ۰۴۹")).toBe("18:30 049");
  });

  it("reads back any digits that it writes", () => {
    fc.assert(
      fc.property(
        fc.string(),
        (text) => normalizeDigits(toArabicIndicDigits(text)) === text,
      ),
      { seed: 1 },
    );
  });
});

describe("money", () => {
  it.each([
    ["JOD", "JOD 12.500"],
    ["IQD", "IQD 12.500"],
    ["SAR", "SAR 125.00"],
    ["JPY", "JPY 12,500"],
  ])("uses the ISO 4217 exponent of %s", (currency, expected) => {
    expect(english.money(12500, currency)).toBe(expected);
  });

  it("puts the Arabic symbol after the amount", () => {
    expect(arabic.money(12500, "JOD")).toBe("١٢٫٥٠٠ د.أ");
  });
});

describe("units", () => {
  it.each([
    [0, "0 min"],
    [45, "45 s"],
    [3599, "1 h"],
    [33_600, "9 h 20 min"],
  ])("formats a duration of %d s", (seconds, expected) => {
    expect(english.duration(seconds)).toBe(expected);
  });

  it.each([
    [-1, "0:00"],
    [200.9, "3:20"],
    [3725, "1:02:05"],
  ])("formats a position of %d s", (seconds, expected) => {
    expect(english.clock(seconds)).toBe(expected);
  });

  it.each([
    [1, "1 KB"],
    [1.5 * 1024 ** 2, "1.5 MB"],
    [96.4 * 1024 ** 2, "96 MB"],
    [5 * 1024 ** 3, "5 GB"],
  ])("formats a size of %d bytes", (bytes, expected) => {
    expect(english.size(bytes)).toBe(expected);
  });
});

describe("dates", () => {
  const date = new Date(2027, 2, 1, 16, 0);

  it("uses the Gregorian calendar in both languages", () => {
    expect([english.date(date), arabic.date(date)]).toEqual([
      "1 March 2027",
      "١ مارس ٢٠٢٧",
    ]);
  });

  it.each([
    [english, -30, "Just now"],
    [english, -5 * 3600, "5 hours ago"],
    [english, 2 * 86_400, "In 2 days"],
    [arabic, -2 * 86_400, "قبل يومين"],
    [arabic, 3 * 3600, "بعد ٣ ساعات"],
  ])("formats a relative time (%#)", (format, offsetSec, expected) => {
    expect(format.relative(date.getTime() + offsetSec * 1000, date)).toBe(
      expected,
    );
  });

  it("lists weekdays from the device's first weekday", () => {
    const { format } = getLocalization(
      { language: "en", digits: "western" },
      6,
    );
    expect(
      format.weekdays
        .map((weekday) => format.weekday(weekday, "short"))
        .join(" "),
    ).toBe("Sat Sun Mon Tue Wed Thu Fri");
  });
});

describe("text", () => {
  it("separates Arabic details with a comma and skips empty ones", () => {
    expect(arabic.details(["الطب", null, "", "٣ محاضرات"])).toBe(
      "الطب، ٣ محاضرات",
    );
  });

  it("falls back to the other language when a field is blank", () => {
    expect(arabic.localize({ nameAr: " ", nameEn: "Physics" }, "name")).toBe(
      "Physics",
    );
  });

  it.each([
    ["Dr. Huda Mansour", "HM"],
    ["د. رنا خليل", "ر"],
    ["layla", "L"],
    ["", ""],
  ])("takes the initials of %j", (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
