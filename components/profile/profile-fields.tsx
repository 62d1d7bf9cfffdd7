import type { ReactNode } from "react";
import { useController, useFormState, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui/form-text-field";
import { Notice } from "@/components/ui/notice";
import type { ProfileValues } from "@/hooks/use-profile-form";
import { MAX_DISPLAY_NAME_LENGTH } from "@/lib/auth/inputs";

import { StudyPicker } from "./study-picker";

export function ProfileFields({
  control,
}: Readonly<{ control: Control<ProfileValues> }>): ReactNode {
  const { t } = useTranslation("profile");
  const { field: study } = useController({ control, name: "study" });
  const saveError = useFormState({ control }).errors.root?.message;

  return (
    <>
      {saveError ? <Notice tone="danger" message={saveError} /> : null}
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: (name) => name.trim() !== "" || t("name.required") }}
        label={t("name.label")}
        hint={t("name.hint")}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <StudyPicker value={study.value} onChange={study.onChange} />
    </>
  );
}
