import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { Schemas } from "@/lib/api/types";
import { formatAmountInput, parseAmount } from "@/lib/payments/amount";
import type { Schedule } from "@/lib/therapy/types";

import type { Fee } from "./use-fee-label";
import { useScheduleActions } from "./use-schedule";

export interface TherapistProfileValues extends Omit<
  Schemas["TherapistProfileRequest"],
  "feeMinor"
> {
  fee: string;
}

export interface TherapistProfileForm {
  control: Control<TherapistProfileValues>;
  isDirty: boolean;
  /** Rejects when the request fails; invalid input shows beside its field. */
  submit(): Promise<void>;
}

export function useTherapistProfileForm(
  profile: Schedule["profile"] | undefined,
  onSaved: () => void,
): TherapistProfileForm {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const { saveProfile } = useScheduleActions();

  function formatFee({ feeMinor, currency }: Fee): string {
    // A point beside Arabic-Indic digits reads as a zero.
    return format
      .digits(formatAmountInput(feeMinor, currency))
      .replace(/([٠-٩])\./, "$1٫");
  }

  const { control, formState, handleSubmit, reset, setError } =
    useForm<TherapistProfileValues>({
      values: {
        bioAr: profile?.bioAr ?? "",
        bioEn: profile?.bioEn ?? "",
        languages: profile?.languages ?? [format.language],
        specialties: profile?.specialties ?? [],
        fee: profile ? formatFee(profile) : "",
        currency: profile?.currency ?? "",
      },
      // A background refresh must not replace what the therapist typed.
      resetOptions: { keepDirtyValues: true },
    });

  const submit = handleSubmit(async (values) => {
    const { fee, ...fields } = values;
    const feeMinor = parseAmount(fee, fields.currency);
    if (feeMinor === null) {
      return setError(
        "fee",
        { message: t("profile.feeInvalid") },
        { shouldFocus: true },
      );
    }
    await saveProfile({ ...fields, feeMinor });
    reset(values, { keepDirtyValues: false });
    onSaved();
  });

  return { control, isDirty: formState.isDirty, submit: () => submit() };
}
