import "@/global.css";

import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/layout/app-providers";
import { RootStack } from "@/components/layout/root-stack";
import { useLaunch } from "@/hooks/use-launch";

export { RootErrorBoundary as ErrorBoundary } from "@/components/layout/root-error-boundary";

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useLaunch();
  if (!isReady) return null;

  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
