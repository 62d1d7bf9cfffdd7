import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GRADIENTS } from "@/constants/theme";
import { useErrorMessage } from "@/hooks/use-error-message";

import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  error?: unknown;
  onRetry: () => unknown;
}

export function ErrorState({
  error,
  onRetry,
}: Readonly<ErrorStateProps>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert-circle"
      gradient={GRADIENTS.orange}
      title={t("loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("actions.retry"), onPress: onRetry }}
    />
  );
}
