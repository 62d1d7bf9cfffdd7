import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useEmergencyNumber } from "@/hooks/therapy/use-therapy-overview";
import { useFormat } from "@/hooks/use-format";
import { normalizeDigits } from "@/lib/format/digits";

function CallButton({
  phoneNumber,
}: Readonly<{ phoneNumber: string }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  // Arabic text would reverse the groups of a number such as 0800 123 456.
  const number = format.digits(phoneNumber).replace(/[ -]/g, "");

  function startCall(): void {
    const dialString = normalizeDigits(phoneNumber).replace(/[^\d+]/g, "");
    // A tablet may have no dialler.
    openURL(`tel:${dialString}`).catch(() =>
      showToast(t("emergency.callFailed", { number }), "error"),
    );
  }

  return (
    <Pressable
      role="link"
      onPress={startCall}
      className="min-h-11 max-w-[40%] justify-center rounded-xl bg-warning-solid px-3"
    >
      <Text variant="caption" weight="semibold" tone="on-color" align="center">
        {t("emergency.call", { number })}
      </Text>
    </Pressable>
  );
}

/** The text needs no request, and the number comes from the stored overview, so both work offline. */
export function EmergencyNotice(): ReactNode {
  const { t } = useTranslation("therapy");
  const phoneNumber = useEmergencyNumber();

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-warning-soft px-3.5 py-3">
      {!phoneNumber && <Icon name="alert-circle" size={20} tone="warning" />}
      <Text variant="caption" className="flex-1">
        {t("emergency.message")}
      </Text>
      {phoneNumber ? <CallButton phoneNumber={phoneNumber} /> : null}
    </View>
  );
}
