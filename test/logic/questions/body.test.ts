import * as fc from "fast-check";

import { validateBody, measureBody, normalizeBody } from "@/lib/questions/body";
import { createAccount } from "@/test/support/jest/server";
import { ANATOMY_ID, enrol } from "@/test/support/questions";
import type { Account } from "@/test/support/server/account";

/** Returns the stored body, or null if the server refuses it. */
async function postBody({ api }: Account, body: string) {
  const { data } = await api.POST("/questions", {
    body: { courseId: ANATOMY_ID, body },
  });
  return data?.body ?? null;
}

function predictBody(text: string) {
  return validateBody(text) === null ? normalizeBody(text) : null;
}

async function createStudent() {
  const student = await createAccount();
  await enrol(student);
  return student;
}

it.each([
  ["0 characters", "", "empty"],
  ["1 character", "a", null],
  ["2,000 characters", "س".repeat(2000), null],
  ["2,000 characters inside whitespace", ` ${"a".repeat(2000)}\n`, null],
  ["2,001 characters", "a".repeat(2001), "tooLong"],
  ["whitespace alone", " \n\t\u00a0\u0085\u3000", "empty"],
  ["2,000 emoji", "😀".repeat(2000), null],
  ["2,001 emoji", "😀".repeat(2001), "tooLong"],
  ["markup", "<script>alert(1)</script> **bold**", null],
])("treats %s as the server does", async (_, text, expectedError) => {
  expect(validateBody(text)).toBe(expectedError);
  expect(await postBody(await createStudent(), text)).toBe(predictBody(text));
});

it("trims the same characters as the server", async () => {
  const unit = fc.constantFrom(
    ..." \t\n\v\f\r\u001c\u0085\u00a0\u1680\u180e\u2003\u200b\u200f\u2028\u202f\u3000\ufeffa😀",
  );

  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 4 }), async (text) => {
      // One student would reach the hourly limit on questions.
      const student = await createStudent();
      expect(await postBody(student, text)).toBe(predictBody(text));
    }),
    { seed: 1, numRuns: 80 },
  );
});

it("drops characters that the server cannot store", () => {
  expect(normalizeBody("a\0b\ud83dc😀")).toBe("abc😀");
});

it("counts an emoji as one character", () => {
  expect(measureBody(" 😀 ")).toBe(1);
});
