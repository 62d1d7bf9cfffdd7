import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text, UserText } from "@/components/ui/text";

export function JoinLinkCard({
  url,
}: Readonly<{ url: string | null }>): ReactNode {
  const { t } = useTranslation("therapy");

  if (!url)
    return (
      <Notice tone="therapy" icon="link" message={t("booking.linkPending")} />
    );
  return (
    <Card className="gap-1">
      <Text weight="semibold">{t("booking.link")}</Text>
      <UserText selectable variant="caption" tone="therapy">
        {url}
      </UserText>
      <Text variant="caption" tone="muted">
        {t("booking.linkPrivate")}
      </Text>
    </Card>
  );
}
