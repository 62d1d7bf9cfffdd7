import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DownloadSettings } from "@/components/downloads/download-settings";
import { TherapyRowGroup } from "@/components/therapy/therapy-row-group";
import { joinClasses } from "@/components/ui/class-names";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { CONTENT_COLUMN, Screen } from "@/components/ui/screen";

import { AccountSettings } from "./account-settings";
import { GeneralSettings } from "./general-settings";
import { ProfileHeader, StatusBarBackdrop } from "./profile-header";

export function ProfileScreen(): ReactNode {
  const [headerHeight, setHeaderHeight] = useState(0);

  return (
    <View className="flex-1">
      <LightStatusBar />
      <Screen grouped edgeToEdge>
        <ProfileHeader
          onLayout={({ nativeEvent }) =>
            setHeaderHeight(nativeEvent.layout.height)
          }
        />
        <View className={joinClasses(CONTENT_COLUMN, "-mt-8 gap-4 px-4")}>
          <TherapyRowGroup />
          <GeneralSettings />
          <DownloadSettings />
          <AccountSettings />
        </View>
      </Screen>
      <StatusBarBackdrop headerHeight={headerHeight} />
    </View>
  );
}
