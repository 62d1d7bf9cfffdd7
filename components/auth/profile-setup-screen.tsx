import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileFields } from "@/components/profile/profile-fields";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { PageScreen } from "@/components/ui/screen";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useServices } from "@/hooks/use-services";

import { AuthHeading } from "./auth-heading";

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { session } = useServices();
  const form = useProfileForm();

  return (
    <PageScreen
      onBack={() => void session.signOut()}
      footer={
        <Button label={t("common:actions.continue")} onPress={form.submit} />
      }
    >
      <AuthHeading title={t("setup.title")} message={t("setup.message")}>
        <Icon name="person" size={30} tone="on-color" />
      </AuthHeading>
      <ProfileFields control={form.control} />
    </PageScreen>
  );
}
