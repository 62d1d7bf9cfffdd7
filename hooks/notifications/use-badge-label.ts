import { useFormat } from "@/hooks/use-format";

const MAX_BADGE_COUNT = 99;

/** Returns undefined when there is nothing to count. */
export function useBadgeLabel(count = 0): string | undefined {
  const format = useFormat();
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT
    ? `${format.number(MAX_BADGE_COUNT)}+`
    : format.number(count);
}
