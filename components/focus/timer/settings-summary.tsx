import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { usePomodoroSettings } from "@/hooks/focus/use-timer";
import { useFormat } from "@/hooks/use-format";
import { SETTING_NAMES } from "@/lib/focus/settings";

import { SettingsSheet } from "./settings-sheet";

// Above this text scale, four columns would break words.
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

export function SettingsSummary(): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const settings = usePomodoroSettings();
  const [isEditing, setIsEditing] = useState(false);
  const hasTwoRows =
    useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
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
        <View
          className={joinClasses(
            "flex-1 flex-row justify-around gap-2",
            hasTwoRows && "flex-wrap",
          )}
        >
          {items.map(({ label, value }) => (
            <View key={label} className={hasTwoRows ? "w-[45%]" : "shrink"}>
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
