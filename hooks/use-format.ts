import type { Formatter } from "@/lib/format/formatter";

import { useLocalization } from "./use-localization";

export function useFormat(): Formatter {
  return useLocalization().format;
}
