import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useNetwork } from "@/hooks/use-network";

import { useWaitReason } from "./use-downloads";

/** Turns "Wi-Fi only" off. Defined only while that setting alone holds the queue back. */
export function useMobileDataAction():
  { label: string; onPress(): void } | undefined {
  const { t } = useTranslation("downloads");
  const { settings } = useAccount().downloads;
  const { isOnline } = useNetwork();
  if (useWaitReason() !== "wifi" || !isOnline) return undefined;
  return {
    label: t("actions.allowMobileData"),
    onPress: () => settings.setState({ isWifiOnly: false }),
  };
}
