import { ApiError } from "@/lib/api/errors";
import { detectDirection } from "@/lib/i18n/bidi";
import { getLocalization } from "@/lib/i18n/localization";
import { normalizeSearchText } from "@/lib/i18n/search-text";

const english = getLocalization({ language: "en", digits: "arabic" });
const arabic = getLocalization({ language: "ar", digits: "arabic" });

it.each([
  [0, "لا محاضرات"],
  [1, "محاضرة واحدة"],
  [2, "محاضرتان"],
  [3, "٣ محاضرات"],
  [11, "١١ محاضرة"],
  [100, "١٠٠ محاضرة"],
])("uses the Arabic plural form for %d lectures", (count, expected) => {
  expect(arabic.t("lectureCount", { count })).toBe(expected);
});

it("interpolates Western digits when the setting asks for them", () => {
  const { t } = getLocalization({ language: "ar", digits: "western" });
  expect(t("lectureCount", { count: 3 })).toBe("3 محاضرات");
});

describe("interpolated text", () => {
  it.each([
    ["the other script", "مقدمة في C++ (CS101)"],
    ["a bidi override", "\u202Eevil"],
  ])("is isolated when it contains %s", (_, email) => {
    expect(english.t("profile:signedInAs", { email })).toBe(
      `Signed in as \u2068${email}\u2069`,
    );
  });

  it("is never read as a template", () => {
    const email = "<b>{{email}} $t(appName) $&";
    expect(english.t("profile:signedInAs", { email })).toBe(
      `Signed in as ${email}`,
    );
  });

  it("does not decide the direction of its sentence", () => {
    expect(detectDirection("\u2068Layla\u2069 ردّت على سؤالك")).toBe("rtl");
  });
});

describe("error messages", () => {
  it("finds a code in any namespace", () => {
    const error = new ApiError(
      "code_expired",
      400,
      "code is older than 0:10:00",
    );
    expect(arabic.getErrorMessage(error)).toBe(
      arabic.t("auth:errors.code_expired"),
    );
  });

  it.each([
    new ApiError("added_later", 400, "detail"),
    new TypeError("x is undefined"),
    null,
  ])("falls back to the generic message for %p", (error) => {
    expect(english.getErrorMessage(error)).toBe(english.t("errors.unknown"));
  });
});

it("folds Arabic spelling variants for on-device search", () => {
  expect(normalizeSearchText("الإِحْصَاء")).toContain(
    normalizeSearchText("احصاء"),
  );
});
