import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { usePomodoroSettings } from "@/hooks/focus/use-timer";
import { useFormat } from "@/hooks/use-format";
import { SETTING_NAMES } from "@/lib/focus/settings";

import { SettingsSheet } from "./settings-sheet";

export function SettingsSummary(): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const settings = usePomodoroSettings();
  const [isEditing, setIsEditing] = useState(false);
  const items = SETTING_NAMES.map((name) => ({
    label: t(`settings.names.${name}`),
    value: format.number(settings[name]),
  }));

  return (
    <View>
      <Pressable
        accessibilityHint={t("settings.title")}
        onPress={() => setIsEditing(true)}
        className="flex-row items-center gap-1 rounded-2xl bg-fill p-3"
      >
        <View className="flex-1 flex-row justify-around gap-2">
          {items.map(({ label, value }) => (
            <View key={label} className="shrink">
              <Text variant="section" weight="semibold" align="center">
                {value}
              </Text>
              <Text
                variant="micro"
                weight="regular"
                tone="muted"
                align="center"
              >
                {label}
              </Text>
            </View>
          ))}
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Pressable>
      <SettingsSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}
