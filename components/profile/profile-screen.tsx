import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DownloadSettings } from "@/components/downloads/download-settings";
import { NotificationSettingsRow } from "@/components/notifications/notification-settings-row";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { Logo } from "@/components/ui/logo";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";

import { DisplaySettings } from "./display-settings";
import { ProfileHeader } from "./profile-header";
import { SignOutRow } from "./sign-out-row";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation("profile");
  const { email } = useMe();

  return (
    <Screen grouped hero={<ProfileHeader />}>
      <LightStatusBar />
      <DisplaySettings />
      <DownloadSettings />
      <RowGroup title={t("groups.account")} footer={t("signedInAs", { email })}>
        <NotificationSettingsRow />
        <SignOutRow />
      </RowGroup>
      <View className="mt-auto items-center gap-1 pt-4">
        <Logo size={28} tone="muted" />
        <Text variant="micro" tone="muted">
          {t("version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
