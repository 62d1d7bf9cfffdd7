import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { usePasskeyAvailability } from "@/hooks/account/use-passkeys";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Schemas } from "@/lib/api/types";

import { ActionRow } from "./action-row";
import { RemovableRow } from "./removable-row";
import { useAddPasskey } from "./use-add-passkey";

export function PasskeyGroup({
  passkeys,
}: Readonly<{ passkeys: Schemas["PasskeySummary"][] }>): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const format = useFormat();
  const account = useAccount();
  const isAvailable = usePasskeyAvailability();
  const addPasskey = useAddPasskey();

  return (
    <RowGroup title={t("passkeys.title")} footer={t("passkeys.explanation")}>
      {passkeys.map(({ id, name, createdAt, lastUsedAt }) => (
        <RemovableRow
          key={id}
          icon="key"
          color="orange"
          label={name || t("passkeys.unnamed")}
          description={
            lastUsedAt
              ? t("passkeys.usedOn", { date: format.date(lastUsedAt) })
              : t("passkeys.addedOn", { date: format.date(createdAt) })
          }
          actionLabel={t("common:actions.remove")}
          confirmation={{
            title: t("passkeys.removal.title"),
            message: t("passkeys.removal.message"),
            confirmLabel: t("passkeys.removal.confirm"),
          }}
          onRemove={() => account.passkeys.remove(id)}
        />
      ))}
      {isAvailable === false ? (
        <Row
          icon="key"
          color="gray"
          label={t("passkeys.unavailable")}
          disabled
        />
      ) : (
        <ActionRow
          icon="add"
          color="blue"
          label={t("passkeys.add")}
          onPress={addPasskey}
        />
      )}
    </RowGroup>
  );
}
