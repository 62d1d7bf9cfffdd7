import type { Schemas } from "@/lib/api/types";
import { normalizeSearchText, splitSearchTerms } from "@/lib/i18n/search-text";

export type CatalogueLevel = "university" | "college" | "major";

export interface CatalogueNode {
  id: string;
  nameAr: string;
  nameEn: string;
  level: CatalogueLevel;
  /** The ids from the node's university down to the node. */
  path: string[];
  courseCount: number;
  children: CatalogueNode[];
}

export interface CatalogueTree {
  universities: CatalogueNode[];
  nodesById: Map<string, CatalogueNode>;
}

export function buildCatalogueTree(
  catalogue: Schemas["Catalogue"],
): CatalogueTree {
  const nodesById = new Map<string, CatalogueNode>();

  function addNode(
    { id, nameAr, nameEn }: Schemas["UniversitySummary"],
    level: CatalogueLevel,
    parent?: CatalogueNode,
  ): CatalogueNode {
    const path = [...(parent?.path ?? []), id];
    const node = {
      id,
      nameAr,
      nameEn,
      level,
      path,
      courseCount: 0,
      children: [],
    };
    nodesById.set(id, node);
    parent?.children.push(node);
    return node;
  }

  const universities = catalogue.universities.map((university) =>
    addNode(university, "university"),
  );
  for (const college of catalogue.colleges) {
    addNode(college, "college", nodesById.get(college.universityId));
  }
  for (const major of catalogue.majors) {
    const { path } = addNode(major, "major", nodesById.get(major.collegeId));
    for (const node of resolvePath({ universities, nodesById }, path)) {
      node.courseCount += major.courseCount;
    }
  }
  return { universities, nodesById };
}

/** Omits the ids that the catalogue no longer has. */
export function resolvePath(
  tree: CatalogueTree,
  path: string[],
): CatalogueNode[] {
  return path.flatMap((id) => tree.nodesById.get(id) ?? []);
}

/** The nodes whose name, in either language, contains every word of `query`. */
export function searchCatalogueTree(
  tree: CatalogueTree,
  query: string,
): CatalogueNode[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  return [...tree.nodesById.values()].filter(({ nameAr, nameEn }) => {
    const names = normalizeSearchText(`${nameAr} ${nameEn}`);
    return terms.every((term) => names.includes(term));
  });
}
