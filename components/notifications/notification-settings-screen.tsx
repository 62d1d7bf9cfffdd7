import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useErrorToast } from "@/components/ui/use-error-toast";
import {
  useMutedKinds,
  useSetMuted,
} from "@/hooks/notifications/use-muted-kinds";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useMe } from "@/hooks/use-me";
import type { NotificationKind } from "@/lib/notifications/notification";

import { getKindStyle } from "./kind-styles";
import { NotificationOffer } from "./notification-offer";

interface KindSwitchProps {
  kind: NotificationKind;
  mutedKinds: NotificationKind[];
}

function KindSwitch({
  kind,
  mutedKinds,
}: Readonly<KindSwitchProps>): ReactNode {
  const { t } = useTranslation("notifications");
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useSetMuted(kind);

  return (
    <SwitchRow
      {...getKindStyle(kind)}
      label={t(`settings.kinds.${kind}`)}
      value={!(isPending ? variables : mutedKinds.includes(kind))}
      disabled={isOffline}
      onValueChange={(isEnabled) => mutate(!isEnabled, { onError: showError })}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const { role } = useMe();
  const isOffline = useIsOffline();
  const query = useMutedKinds();

  return (
    <PageScreen grouped title={t("settings.title")}>
      <NotificationOffer />
      <QueryState
        query={query}
        skeleton={<SkeletonList thumbnailClassName="size-8 rounded-lg" />}
      >
        {(mutedKinds) => (
          <>
            {isOffline && (
              <Notice message={t("common:offline.actionDisabled")} />
            )}
            <RowGroup
              title={t("settings.courses")}
              footer={t("settings.coursesFooter")}
            >
              <KindSwitch kind="reply" mutedKinds={mutedKinds} />
              {role === "staff" && (
                <KindSwitch kind="new_question" mutedKinds={mutedKinds} />
              )}
              <KindSwitch kind="new_lecture" mutedKinds={mutedKinds} />
            </RowGroup>
            <RowGroup
              title={t("settings.appointments")}
              footer={t("settings.appointmentsFooter")}
            >
              <KindSwitch kind="booking_change" mutedKinds={mutedKinds} />
              <KindSwitch kind="booking_reminder" mutedKinds={mutedKinds} />
            </RowGroup>
            <Text variant="caption" tone="muted" className="px-4">
              {t("settings.delay")}
            </Text>
          </>
        )}
      </QueryState>
    </PageScreen>
  );
}
