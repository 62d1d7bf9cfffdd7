import { useSyncExternalStore } from "react";

import type { Unsubscribe } from "@/lib/device/subscription";

import { usePreferences } from "./use-preferences";
import { useSession } from "./use-session";

export type EntryStage =
  "language" | "signIn" | "deletionPending" | "profileSetup" | "app";

const subscribeToNothing = (): Unsubscribe => () => {};

/** The first step that the user has yet to finish on the way into the app. */
export function useEntryStage(): EntryStage {
  const { language } = usePreferences();
  const profile = useSession().account?.profile;

  function getStage(): EntryStage {
    if (!language) return "language";
    if (!profile) return "signIn";
    const { deletionRequestedAt, displayName } = profile.getUser();
    if (deletionRequestedAt) return "deletionPending";
    return displayName ? "app" : "profileSetup";
  }

  return useSyncExternalStore(
    profile?.store.subscribe ?? subscribeToNothing,
    getStage,
  );
}
