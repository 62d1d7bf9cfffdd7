export interface Messages {
  [key: string]: string | Messages;
}

/** The messages of one namespace, by language. */
export type Namespace = Record<string, Messages>;

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\s*(\w+)/g;

function flattenMessages(messages: Messages, prefix = ""): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(texts: readonly string[]): string {
  const names = texts.flatMap((text) =>
    [...text.matchAll(PLACEHOLDER)].map(([, name]) => name),
  );
  return [...new Set(names)].sort().join(", ");
}

/** Reports missing or empty messages, missing plural forms and placeholders that differ. */
export function findParityProblems(namespace: Namespace): string[] {
  const catalogues = Object.entries(namespace).map(([language, messages]) => ({
    language,
    messages: new Map(flattenMessages(messages)),
    pluralCategories: new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories,
  }));
  const allKeys = catalogues.flatMap(({ messages }) => [...messages.keys()]);
  // i18next resolves every plural suffix from one base key.
  const isPluralByKey = new Map(
    allKeys.map((key) => [
      key.replace(PLURAL_SUFFIX, ""),
      PLURAL_SUFFIX.test(key),
    ]),
  );

  return [...isPluralByKey].flatMap(([baseKey, isPlural]) => {
    const missingKeys: string[] = [];
    const placeholderLists = catalogues.map(
      ({ language, messages, pluralCategories }) => {
        const keys = isPlural
          ? pluralCategories.map((category) => `${baseKey}_${category}`)
          : [baseKey];
        for (const key of keys) {
          if (!messages.get(key)) missingKeys.push(`${language} lacks ${key}`);
        }
        return listPlaceholders(keys.map((key) => messages.get(key) ?? ""));
      },
    );
    if (missingKeys.length > 0) return missingKeys;
    return new Set(placeholderLists).size > 1
      ? [
          `the placeholders of ${baseKey} differ: [${placeholderLists.join("] and [")}]`,
        ]
      : [];
  });
}
