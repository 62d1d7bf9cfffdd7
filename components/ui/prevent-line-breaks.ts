/** Replaces the spaces of a short phrase, such as a number and its unit, with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}
