import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { Schemas } from "@/lib/api/types";
import { formatAmountInput, parseAmount } from "@/lib/payments/amount";
import type { Schedule } from "@/lib/therapy/types";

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
  const { control, formState, handleSubmit, reset, setError } =
    useForm<TherapistProfileValues>({
      values: {
        bioAr: profile?.bioAr ?? "",
        bioEn: profile?.bioEn ?? "",
        languages: profile?.languages ?? [format.language],
        specialties: profile?.specialties ?? [],
        fee: profile
          ? format.digits(formatAmountInput(profile.feeMinor, profile.currency))
          : "",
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
