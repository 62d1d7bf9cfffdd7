import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useIsOffline } from "@/hooks/use-is-offline";

/** Says, while offline, why the actions beside it are disabled. */
export function OfflineReason({
  message,
}: Readonly<{ message: string }>): ReactNode {
  if (!useIsOffline()) return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {message}
    </Text>
  );
}
