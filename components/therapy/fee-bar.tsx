import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfflineReason } from "@/components/ui/offline-reason";
import { Text } from "@/components/ui/text";
import { type Fee, useFeeLabel } from "@/hooks/therapy/use-fee-label";
import { useFormat } from "@/hooks/use-format";

interface FeeBarProps extends PropsWithChildren {
  session: Fee & { durationMin: number };
}

/** A footer with the session's fee beside the button in `children`. */
export function FeeBar({
  session,
  children,
}: Readonly<FeeBarProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const feeLabel = useFeeLabel(session);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        <View>
          <Text variant="section">{feeLabel}</Text>
          <Text variant="caption" tone="muted">
            {format.duration(session.durationMin * 60)}
          </Text>
        </View>
        <View className="min-w-36 flex-1">{children}</View>
      </View>
      <OfflineReason message={t("offline.booking")} />
    </>
  );
}
