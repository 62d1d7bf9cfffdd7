import { useForm, type Control } from "react-hook-form";

import { useErrorMessage } from "./use-error-message";
import { useMe, useUpdateMe } from "./use-me";

export interface Study {
  universityId: string | null;
  majorId: string | null;
}

export interface ProfileValues {
  displayName: string;
  study: Study;
}

export interface ProfileForm {
  control: Control<ProfileValues>;
  /** Saves every field in one request. A failure becomes the form's root error. */
  submit(): Promise<unknown>;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { displayName, universityId, majorId } = useMe();
  const updateMe = useUpdateMe();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError } = useForm<ProfileValues>({
    defaultValues: {
      displayName: displayName ?? "",
      study: { universityId, majorId },
    },
  });

  async function saveProfile(values: ProfileValues): Promise<void> {
    try {
      await updateMe.mutateAsync({
        displayName: values.displayName.trim(),
        ...values.study,
      });
    } catch (error) {
      return setError("root", { message: getErrorMessage(error) });
    }
    onSaved?.();
  }

  return { control, submit: handleSubmit(saveProfile) };
}
