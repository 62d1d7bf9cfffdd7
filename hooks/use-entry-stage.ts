import { useSyncExternalStore } from "react";

import type { Unsubscribe } from "@/lib/device/subscription";

import { usePreferences } from "./use-preferences";
import { useSession } from "./use-session";

export type EntryStage = "language" | "signIn" | "profileSetup" | "app";

const subscribeToNothing = (): Unsubscribe => () => {};

/** The first step that the user has yet to finish on the way into the app. */
export function useEntryStage(): EntryStage {
  const { language } = usePreferences();
  const profile = useSession().account?.profile;
  const hasDisplayName = useSyncExternalStore(
    profile?.store.subscribe ?? subscribeToNothing,
    () => Boolean(profile?.getUser().displayName),
  );

  if (!language) return "language";
  if (!profile) return "signIn";
  return hasDisplayName ? "app" : "profileSetup";
}
