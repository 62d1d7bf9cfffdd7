import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { RowGroup } from "@/components/ui/row-group";
import { PageScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Appearance } from "@/constants/preferences";
import { usePreferences } from "@/hooks/use-preferences";
import { useServices } from "@/hooks/use-services";

import { ThemePreview } from "./theme-preview";

const APPEARANCES: readonly Appearance[] = ["system", "light", "dark"];

function AppearanceOption({
  value,
}: Readonly<{ value: Appearance }>): ReactNode {
  const { t } = useTranslation("profile");
  const { preferences } = useServices();
  const isSelected = usePreferences().appearance === value;
  const label = t(`appearance.${value}`);

  return (
    <Pressable
      haptic
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => preferences.setState({ appearance: value })}
      className="max-w-32 flex-1 items-center gap-1.5"
    >
      <View
        className={joinClasses(
          "mb-1 h-44 w-full overflow-hidden rounded-2xl border-2",
          isSelected ? "border-accent" : "border-track",
        )}
      >
        {value !== "dark" && <ThemePreview scheme="light" />}
        {value !== "light" && <ThemePreview scheme="dark" />}
      </View>
      <Text weight={isSelected ? "semibold" : "regular"} align="center">
        {label}
      </Text>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        tone={isSelected ? "accent" : "muted"}
      />
    </Pressable>
  );
}

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation("profile");

  return (
    <PageScreen grouped title={t("appearance.label")}>
      <RowGroup footer={t("appearance.explanation")}>
        <View
          role="radiogroup"
          aria-label={t("appearance.label")}
          className="flex-row justify-center gap-3 p-4"
        >
          {APPEARANCES.map((value) => (
            <AppearanceOption key={value} value={value} />
          ))}
        </View>
      </RowGroup>
    </PageScreen>
  );
}
