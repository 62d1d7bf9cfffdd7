import { useNavigation, useRouter } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { OfflineReason } from "@/components/ui/offline-reason";
import { PageScreen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useProfileForm } from "@/hooks/use-profile-form";

import { DiscardChangesSheet } from "./discard-changes-sheet";
import { ProfileFields } from "./profile-fields";

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const router = useRouter();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const form = useProfileForm(() => showToast(t("edit.saved")));
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });

  // In an effect, because DiscardChangesSheet blocks navigation until it has rendered the result.
  useEffect(() => {
    if (isSubmitSuccessful && navigation.isFocused())
      router.dismissTo("/profile");
  }, [isSubmitSuccessful, navigation, router]);

  return (
    <PageScreen
      title={t("edit.title")}
      footer={
        <>
          <OfflineReason />
          <Button
            label={t("common:actions.save")}
            disabled={isOffline}
            onPress={form.submit}
          />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <DiscardChangesSheet
        hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful}
      />
    </PageScreen>
  );
}
