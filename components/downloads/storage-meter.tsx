import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useReservedBytes } from "@/hooks/downloads/use-downloads";
import { useFormat } from "@/hooks/use-format";
import { DOWNLOAD_LIMIT_BYTES } from "@/lib/downloads/space";

const WARNING_FRACTION = 0.9;
/** Keeps a small amount visible. */
const MIN_VISIBLE_FRACTION = 0.02;

export function StorageMeter({
  action,
}: Readonly<{ action?: ReactNode }>): ReactNode {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const reservedBytes = useReservedBytes();
  const fraction = reservedBytes / DOWNLOAD_LIMIT_BYTES;

  return (
    <View className="px-4 pb-4 pt-1">
      <View className="min-h-11 flex-row items-center">
        <Text weight="semibold" className="flex-1">
          {t("storage.used", {
            used: format.size(reservedBytes),
            limit: format.size(DOWNLOAD_LIMIT_BYTES),
          })}
        </Text>
        {action}
      </View>
      <ProgressBar
        value={fraction > 0 ? Math.max(fraction, MIN_VISIBLE_FRACTION) : 0}
        label={t("storage.label")}
        tone={fraction >= WARNING_FRACTION ? "warning" : "accent"}
      />
    </View>
  );
}
