import { useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row, SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SelectRow } from "@/components/ui/select-row";
import {
  useDownloadSettings,
  useReservedBytes,
} from "@/hooks/downloads/use-downloads";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { DOWNLOAD_QUALITIES } from "@/lib/downloads/download";
import { MANAGE_DOWNLOADS_ROUTE } from "@/lib/downloads/routes";

/** Quality and Wi-Fi only, followed by the rows in `children`. */
export function DownloadSettingsGroup({
  title,
  footer,
  children,
}: Readonly<PropsWithChildren<{ title: string; footer?: string }>>): ReactNode {
  const { t } = useTranslation("downloads");
  const { settings } = useAccount().downloads;
  const { quality, isWifiOnly } = useDownloadSettings();

  return (
    <RowGroup title={title} footer={footer}>
      <SelectRow
        icon="arrow-down-circle"
        color="green"
        label={t("settings.quality")}
        options={DOWNLOAD_QUALITIES.map((value) => ({
          value,
          label: t(`quality.${value}.label`),
          description: t(`quality.${value}.description`),
        }))}
        value={quality}
        onChange={(value) => settings.setState({ quality: value })}
      />
      <SwitchRow
        icon="wifi"
        color="blue"
        label={t("settings.wifiOnly")}
        value={isWifiOnly}
        onValueChange={(value) => settings.setState({ isWifiOnly: value })}
      />
      {children}
    </RowGroup>
  );
}

/** The downloads group of Profile. */
export function DownloadSettings(): ReactNode {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const router = useRouter();
  const reservedBytes = useReservedBytes();

  return (
    <DownloadSettingsGroup title={t("title")}>
      <Row
        icon="server"
        color="gray"
        label={t("manage.title")}
        value={reservedBytes > 0 ? format.size(reservedBytes) : undefined}
        onPress={() => router.push(MANAGE_DOWNLOADS_ROUTE)}
      />
    </DownloadSettingsGroup>
  );
}
