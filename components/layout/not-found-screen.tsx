import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { PageScreen } from "@/components/ui/screen";
import { GRADIENTS } from "@/constants/theme";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation("account");
  const router = useRouter();

  return (
    <PageScreen>
      <EmptyState
        icon="compass"
        gradient={GRADIENTS.purple}
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{
          label: t("notFound.action"),
          onPress: () => router.dismissTo("/"),
        }}
      />
    </PageScreen>
  );
}
