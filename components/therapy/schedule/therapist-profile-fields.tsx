import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { FormTextField } from "@/components/ui/form-text-field";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SelectField } from "@/components/ui/select-field";
import type { TherapistProfileValues } from "@/hooks/therapy/use-therapist-profile-form";
import { SESSION_LANGUAGES, SPECIALTIES } from "@/lib/therapy/options";

import { ChipGroup } from "./chip-group";

interface FieldsProps {
  control: Control<TherapistProfileValues>;
}

const MAX_BIO_LENGTH = 1_000;
const MAX_FEE_LENGTH = 12;
const CURRENCIES = [
  "JOD",
  "SAR",
  "AED",
  "EGP",
  "KWD",
  "QAR",
  "BHD",
  "OMR",
  "IQD",
  "LBP",
  "LYD",
  "TND",
  "DZD",
  "MAD",
  "USD",
  "EUR",
] as const;

function CurrencyField({ control }: Readonly<FieldsProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const [isChoosing, setIsChoosing] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: "currency",
    rules: { required: t("errors.currency_invalid") },
  });
  const options = CURRENCIES.map((value) => ({
    value,
    label: t(`currencies.${value}`),
  }));

  return (
    <View className="gap-1.5">
      <SelectField
        label={t("profile.currency")}
        // An administrator can set a currency that is not listed here.
        value={
          options.find(({ value }) => value === field.value)?.label ??
          (field.value || undefined)
        }
        placeholder={t("profile.chooseCurrency")}
        onPress={() => setIsChoosing(true)}
      />
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : null}
      <OptionSheet<string>
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("profile.currency")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

export function TherapistProfileFields({
  control,
}: Readonly<FieldsProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const languages = useController({
    control,
    name: "languages",
    rules: { required: t("profile.languagesRequired") },
  });
  const specialties = useController({ control, name: "specialties" });

  return (
    <>
      <FormTextField
        control={control}
        name="fee"
        label={t("profile.fee")}
        hint={t("profile.feeHint")}
        inputMode="decimal"
        maxLength={MAX_FEE_LENGTH}
      />
      <CurrencyField control={control} />
      <ChipGroup
        label={t("profile.languages")}
        options={SESSION_LANGUAGES.map((value) => ({
          value,
          label: t(`languages.${value}`),
        }))}
        value={languages.field.value}
        onChange={languages.field.onChange}
        error={languages.fieldState.error?.message}
      />
      <ChipGroup
        label={t("profile.specialties")}
        options={SPECIALTIES.map((value) => ({
          value,
          label: t(`specialties.${value}`),
        }))}
        value={specialties.field.value}
        onChange={specialties.field.onChange}
      />
      {(["bioAr", "bioEn"] as const).map((name) => (
        <FormTextField
          key={name}
          multiline
          showsCounter
          control={control}
          name={name}
          label={t(`profile.${name}`)}
          direction={name === "bioAr" ? "rtl" : "ltr"}
          maxLength={MAX_BIO_LENGTH}
        />
      ))}
    </>
  );
}
