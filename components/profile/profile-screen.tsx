import type { ReactNode } from "react";

import { DownloadSettings } from "@/components/downloads/download-settings";
import { TherapyRowGroup } from "@/components/therapy/therapy-row-group";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { Screen } from "@/components/ui/screen";

import { AccountSettings } from "./account-settings";
import { GeneralSettings } from "./general-settings";
import { ProfileHeader } from "./profile-header";

export function ProfileScreen(): ReactNode {
  return (
    <Screen grouped hero={<ProfileHeader />}>
      <LightStatusBar />
      <TherapyRowGroup />
      <GeneralSettings />
      <DownloadSettings />
      <AccountSettings />
    </Screen>
  );
}
