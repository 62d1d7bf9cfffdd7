import type { Lecture } from "@/lib/catalogue/course";
import { findNextLecture } from "@/lib/catalogue/next-lecture";
import {
  buildCatalogueTree,
  resolvePath,
  searchCatalogueTree,
} from "@/lib/catalogue/tree";

describe("findNextLecture", () => {
  const lectures = ["a", "b", "c"].map((id) => ({ id }) as Lecture);

  /** The lectures were watched in the order of the keys. */
  function findNextId(completedById: Record<string, boolean>) {
    const rows = Object.entries(completedById).map(([id, completed], index) => [
      id,
      { completed, updatedAt: new Date(1000 + index).toISOString() },
    ]);
    return findNextLecture(lectures, Object.fromEntries(rows))?.id;
  }

  it("starts with the first lecture", () => {
    expect(findNextId({})).toBe("a");
  });

  it("returns to the most recent lecture in progress", () => {
    expect(findNextId({ a: false, c: false, b: false })).toBe("b");
  });

  it("moves on from the most recently completed lecture", () => {
    expect(findNextId({ b: true })).toBe("c");
  });

  it("returns to a skipped lecture after the last one", () => {
    expect(findNextId({ a: true, c: true })).toBe("b");
  });

  it("finds nothing in a completed course", () => {
    expect(findNextId({ a: true, b: true, c: true })).toBeUndefined();
  });
});

describe("catalogue tree", () => {
  const tree = buildCatalogueTree({
    universities: [{ id: "noor", nameAr: "جامعة النور", nameEn: "Al-Noor" }],
    colleges: [
      {
        id: "science",
        universityId: "noor",
        nameAr: "العلوم",
        nameEn: "Science",
      },
    ],
    majors: [
      {
        id: "statistics",
        collegeId: "science",
        nameAr: "الإحصاء",
        nameEn: "",
        courseCount: 2,
      },
      {
        id: "physics",
        collegeId: "science",
        nameAr: "",
        nameEn: "Physics",
        courseCount: 3,
      },
    ],
  });

  it("sums the majors' courses for a university", () => {
    expect(tree.universities[0].courseCount).toBe(5);
  });

  it("resolves a removed major to its college", () => {
    expect(resolvePath(tree, ["noor", "science", "removed"]).at(-1)?.id).toBe(
      "science",
    );
  });

  it("finds a major's path from a name without its hamza", () => {
    expect(searchCatalogueTree(tree, "احصاء")).toMatchObject([
      { path: ["noor", "science", "statistics"] },
    ]);
  });

  it("ignores the leading article of a query", () => {
    expect(searchCatalogueTree(tree, "الجامعة")).toMatchObject([
      { id: "noor" },
    ]);
  });

  it("matches nothing for a query of marks alone", () => {
    expect(searchCatalogueTree(tree, "ــ")).toEqual([]);
  });
});
