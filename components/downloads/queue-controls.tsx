import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonAction } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useDownloadLectures } from "@/hooks/downloads/use-downloads";
import { useMobileDataAction } from "@/hooks/downloads/use-mobile-data-action";
import { useAccount } from "@/hooks/use-account";
import { isPending } from "@/lib/downloads/download";

function ControlRow({
  label,
  action,
}: Readonly<{ label: string; action: ButtonAction }>): ReactNode {
  return (
    <View className="flex-row items-center border-t border-border ps-4">
      <Text variant="caption" tone="muted" className="flex-1 py-1">
        {label}
      </Text>
      <Button
        {...action}
        variant="plain"
        size="small"
        className="max-w-[60%]"
      />
    </View>
  );
}

/** One action for the whole queue; nothing when the queue is empty. */
export function QueueControls(): ReactNode {
  const { t } = useTranslation("downloads");
  const { downloads } = useAccount();
  const pending = useDownloadLectures(isPending);
  const paused = useDownloadLectures(({ status }) => status === "paused");
  const mobileDataAction = useMobileDataAction();

  if (pending.length > 0 && mobileDataAction)
    return <ControlRow label={t("status.wifi")} action={mobileDataAction} />;
  if (pending.length > 0) {
    return (
      <ControlRow
        label={t("storage.pending", { count: pending.length })}
        action={{
          label: t("actions.pauseAll"),
          onPress: () => downloads.pause(pending.map(({ id }) => id)),
        }}
      />
    );
  }
  return (
    paused.length > 0 && (
      <ControlRow
        label={t("storage.paused", { count: paused.length })}
        action={{
          label: t("actions.resumeAll"),
          onPress: () => downloads.resume(paused.map(({ id }) => id)),
        }}
      />
    )
  );
}
