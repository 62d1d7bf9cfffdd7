import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { GRADIENTS } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";

import { AppProviders } from "./app-providers";

function CrashScreen({
  retry,
}: Readonly<Pick<ErrorBoundaryProps, "retry">>): ReactNode {
  const { t } = useTranslation(["account", "common"]);

  return (
    <Screen>
      <EmptyState
        icon="construct"
        gradient={GRADIENTS.orange}
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("common:actions.retry"), onPress: retry }}
      />
    </Screen>
  );
}

/** Replaces the root layout, so it mounts the providers itself. */
export function RootErrorBoundary({
  error,
  retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
  const { errorReporter } = useServices().adapters;
  useEffect(() => errorReporter.report(error), [error, errorReporter]);

  return (
    <AppProviders>
      <CrashScreen retry={retry} />
    </AppProviders>
  );
}
