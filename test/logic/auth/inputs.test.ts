import { extractCode, isEmailAddress, normalizeEmail } from "@/lib/auth/inputs";

it.each([
  ["a pasted code", "048213", "", "048213"],
  ["Arabic-Indic digits", "٠٤٨٢١٣", "", "048213"],
  ["a code with spaces", " 048 213\n", "", "048213"],
  ["a code pasted after other digits", "99048213", "99", "048213"],
  ["a seventh digit", "0482137", "048213", "048213"],
])("extracts the code from %s", (_, text, previousCode, expected) => {
  expect(extractCode(text, previousCode)).toBe(expected);
});

it("removes spaces, bidi marks and case from an address", () => {
  expect(normalizeEmail(" \u200FLayla٢@Uni.edu ")).toBe("layla2@uni.edu");
});

it.each(["", "layla", "layla@uni", "layla@uni..edu", "lay la@uni.edu"])(
  "refuses the address %j",
  (text) => {
    expect(isEmailAddress(text)).toBe(false);
  },
);
