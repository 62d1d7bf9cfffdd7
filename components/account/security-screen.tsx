import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useDevices } from "@/hooks/account/use-devices";
import { usePasskeys } from "@/hooks/account/use-passkeys";

import { DeviceGroup } from "./device-group";
import { PasskeyGroup } from "./passkey-group";

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation("account");
  const passkeys = usePasskeys();
  const devices = useDevices();
  const query = {
    data: passkeys.data &&
      devices.data && { passkeys: passkeys.data, devices: devices.data },
    error: passkeys.error ?? devices.error,
    refetch: () => Promise.all([passkeys.refetch(), devices.refetch()]),
  };

  return (
    <PageScreen grouped title={t("security")} onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={
          <SkeletonList rowCount={4} thumbnailClassName="ms-4 size-8" />
        }
      >
        {(data) => (
          <>
            <PasskeyGroup passkeys={data.passkeys} />
            <DeviceGroup devices={data.devices} />
          </>
        )}
      </QueryState>
    </PageScreen>
  );
}
