import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { type EntryStage, useEntryStage } from "@/hooks/use-entry-stage";

const FIRST_ROUTES: Record<EntryStage, string> = {
  language: "(auth)/language",
  signIn: "(auth)/sign-in",
  deletionPending: "(auth)/withdraw-deletion",
  profileSetup: "(auth)/profile-setup",
  app: "(tabs)",
};

/** Only the current stage's routes exist, so no screen navigates after sign-in or sign-out. */
export function RootStack(): ReactNode {
  const stage = useEntryStage();
  const redirectTo = { name: FIRST_ROUTES[stage] };

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === "app"} redirectTo={redirectTo}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
        <Stack.Screen name="(pages)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "language"} redirectTo={redirectTo}>
        <Stack.Screen name="(auth)/language" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signIn"} redirectTo={redirectTo}>
        <Stack.Screen name="(auth)/sign-in" options={{ animation: "fade" }} />
        <Stack.Screen name="(auth)/verify" />
      </Stack.Protected>
      <Stack.Protected
        guard={stage === "deletionPending"}
        redirectTo={redirectTo}
      >
        <Stack.Screen name="(auth)/withdraw-deletion" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "profileSetup"} redirectTo={redirectTo}>
        <Stack.Screen name="(auth)/profile-setup" />
      </Stack.Protected>
    </Stack>
  );
}
