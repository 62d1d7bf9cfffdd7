import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useRevokeDevice } from "@/hooks/account/use-devices";
import { useFormat } from "@/hooks/use-format";
import type { Schemas } from "@/lib/api/types";

import { RemovableRow } from "./removable-row";

export function DeviceGroup({
  devices,
}: Readonly<{ devices: Schemas["DeviceSummary"][] }>): ReactNode {
  const { t } = useTranslation("account");
  const format = useFormat();
  const revokeDevice = useRevokeDevice();
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);

  return (
    <RowGroup title={t("devices.title")} footer={t("devices.explanation")}>
      <Row
        icon="phone-portrait"
        color="green"
        label={currentDevice?.name || t("devices.unnamed")}
        description={t("devices.current")}
      />
      {otherDevices.map(({ id, name, lastUsedAt }) => (
        <RemovableRow
          key={id}
          icon="phone-portrait"
          color="gray"
          label={name || t("devices.unnamed")}
          description={t("devices.activeOn", { date: format.date(lastUsedAt) })}
          actionLabel={t("devices.signOut")}
          confirmation={{
            title: t("devices.revocation.title"),
            message: t("devices.revocation.message"),
            confirmLabel: t("devices.revocation.confirm"),
          }}
          onRemove={() => revokeDevice(id)}
        />
      ))}
    </RowGroup>
  );
}
