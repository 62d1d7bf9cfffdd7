import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

import { useDownloadLectures } from "@/hooks/downloads/use-downloads";

function WakeLock(): ReactNode {
  // Android cannot release the lock once its activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on during a download, because iOS suspends the app when the screen locks. */
export function DownloadWakeLock(): ReactNode {
  const activeLectures = useDownloadLectures(
    ({ status }) => status === "downloading",
  );
  return activeLectures.length > 0 && <WakeLock />;
}
