import type { Language } from "@/constants/preferences";

export type Bilingual<Field extends string> = Readonly<
  Record<`${Field}Ar` | `${Field}En`, string | null>
>;

/** Reads `<field>Ar` or `<field>En`, falling back to the other when it is blank. */
export function getLocalizedField<Field extends string>(
  entity: Bilingual<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  const arabic = entity[`${field}Ar`]?.trim() ?? "";
  const english = entity[`${field}En`]?.trim() ?? "";
  return language === "ar" ? arabic || english : english || arabic;
}
