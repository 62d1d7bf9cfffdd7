import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfflineReason } from "@/components/ui/offline-reason";
import { Text } from "@/components/ui/text";
import { type Fee, useFeeLabel } from "@/hooks/therapy/use-fee-label";
import { useFormat } from "@/hooks/use-format";
import { SESSION_DURATION_SEC } from "@/lib/therapy/types";

/** A footer with the session's fee beside the button in `children`. */
export function FeeBar({
  fee,
  children,
}: Readonly<PropsWithChildren<{ fee: Fee }>>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        <View>
          <Text variant="section">{useFeeLabel(fee)}</Text>
          <Text variant="caption" tone="muted">
            {format.duration(SESSION_DURATION_SEC)}
          </Text>
        </View>
        <View className="grow">{children}</View>
      </View>
      <OfflineReason message={t("offline.booking")} />
    </>
  );
}
