import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useIsOffline } from "@/hooks/use-is-offline";

/** Says why a draft cannot be posted, or was not. */
export function PostingNotice({
  error,
}: Readonly<{ error?: string }>): ReactNode {
  const { t } = useTranslation("questions");

  if (useIsOffline()) {
    return <Notice icon="cloud-offline" message={t("composer.offline")} />;
  }
  return error ? <Notice tone="danger" message={error} /> : null;
}
