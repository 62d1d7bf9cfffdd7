import type { ReactNode } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet, type SheetProps } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { usePomodoroSettings, useTimer } from "@/hooks/focus/use-timer";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useHaptics } from "@/hooks/use-haptics";
import {
  isSettingInRange,
  mapSettings,
  parseSetting,
  SETTING_NAMES,
  SETTING_RANGES,
  type SettingName,
  SETTINGS_ID,
  stepSetting,
} from "@/lib/focus/settings";

import { Stepper } from "../stepper";

interface SettingFieldProps {
  control: Control<Record<SettingName, string>>;
  name: SettingName;
}

function SettingField({
  control,
  name,
}: Readonly<SettingFieldProps>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const { min, max, unit } = SETTING_RANGES[name];
  const label = t(`settings.names.${name}`);
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({
    control,
    name,
    rules: { validate: (text) => isSettingInRange(name, parseSetting(text)) },
  });

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {invalid ? (
          <FieldError message={t(`settings.ranges.${unit}`, { min, max })} />
        ) : (
          <Text variant="caption" tone="muted">
            {t(`settings.units.${unit}`)}
          </Text>
        )}
      </View>
      <Stepper
        size="small"
        label={label}
        decreaseLabel={t("settings.decrease", { name: label })}
        increaseLabel={t("settings.increase", { name: label })}
        value={value}
        hasError={invalid}
        onChangeText={onChange}
        onStep={(direction) =>
          onChange(format.number(stepSetting(name, value, direction)))
        }
      />
    </View>
  );
}

/** A dismissed sheet keeps its draft until it is saved or the settings change. */
export function SettingsSheet({
  visible,
  onClose,
}: Readonly<Pick<SheetProps, "visible" | "onClose">>): ReactNode {
  const { t } = useTranslation(["focus", "common"]);
  const format = useFormat();
  const haptics = useHaptics();
  const { focus } = useAccount();
  const { run } = useTimer();
  const settings = usePomodoroSettings();
  const { control, handleSubmit } = useForm({
    mode: "onChange",
    values: mapSettings(settings, format.number),
  });

  const saveSettings = handleSubmit((texts) => {
    focus.settings.save({
      id: SETTINGS_ID,
      ...mapSettings(texts, parseSetting),
    });
    onClose();
  }, haptics.playError);

  return (
    <BottomSheet
      visible={visible}
      title={t("settings.title")}
      message={run ? t("settings.appliesLater") : undefined}
      onClose={onClose}
      footer={
        <Button
          label={t("common:actions.save")}
          onPress={() => saveSettings()}
        />
      }
    >
      {SETTING_NAMES.map((name) => (
        <SettingField key={name} control={control} name={name} />
      ))}
    </BottomSheet>
  );
}
