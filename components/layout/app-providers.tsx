import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { UiProvider } from "@/components/ui/ui-provider";
import { AccountContext } from "@/hooks/use-account";
import { useNetwork } from "@/hooks/use-network";
import { usePreferences } from "@/hooks/use-preferences";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { createQueryClient } from "@/services/account/query-cache";
import { selectLanguage } from "@/store/preferences";

export function AppProviders({
  children,
}: Readonly<PropsWithChildren>): ReactNode {
  const { deviceInfo } = useServices().adapters;
  const preferences = usePreferences();
  const { isOnline } = useNetwork();
  const { account } = useSession();
  const [signedOutQueryClient] = useState(createQueryClient);

  // Sheets and toasts render inside UiProvider, so it comes last to give them every context.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AccountContext value={account}>
          <QueryClientProvider
            client={account?.queryClient ?? signedOutQueryClient}
          >
            <UiProvider
              language={selectLanguage(preferences, deviceInfo)}
              digits={preferences.digits}
              appearance={preferences.appearance}
              isOffline={!isOnline}
            >
              {children}
            </UiProvider>
          </QueryClientProvider>
        </AccountContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
