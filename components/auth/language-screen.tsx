import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { joinClasses } from "@/components/ui/class-names";
import { DirectionView } from "@/components/ui/direction-view";
import { GradientSurface } from "@/components/ui/gradient-surface";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { Logo } from "@/components/ui/logo";
import { OptionRow } from "@/components/ui/option-row";
import { CONTENT_COLUMN, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { LANGUAGE_DIRECTIONS, LANGUAGES } from "@/constants/preferences";
import { useFormat } from "@/hooks/use-format";
import { usePreferences } from "@/hooks/use-preferences";
import { useServices } from "@/hooks/use-services";
import { getLocalization } from "@/lib/i18n/localization";

export function LanguageScreen(): ReactNode {
  const { preferences } = useServices();
  const { digits } = usePreferences();
  const insets = useSafeAreaInsets();
  const [language, setLanguage] = useState(useFormat().language);
  // Storing the language leaves this screen, so the selection is previewed locally until then.
  const { t } = getLocalization({ language, digits });

  return (
    <DirectionView direction={LANGUAGE_DIRECTIONS[language]} className="flex-1">
      <LightStatusBar />
      <Screen
        edgeToEdge
        footer={
          <Button
            label={t("actions.continue")}
            onPress={() => preferences.setState({ language })}
          />
        }
      >
        <GradientSurface
          patternSize={56}
          className="grow items-center justify-center px-6 pb-10"
          style={{ paddingTop: insets.top + 16 }}
        >
          <View className="mb-3 size-24 items-center justify-center rounded-[28px] bg-on-color">
            <Logo size={66} tone="primary" />
          </View>
          <Text variant="title" tone="on-color" align="center">
            {t("appName")}
          </Text>
          <Text tone="on-color" align="center">
            {t("auth:language.tagline")}
          </Text>
        </GradientSurface>
        <View className="-mt-6 rounded-t-3xl bg-background pt-6">
          <View className={joinClasses(CONTENT_COLUMN, "gap-4 px-6")}>
            <View>
              <Text role="heading" variant="heading">
                {t("auth:language.title")}
              </Text>
              <Text tone="muted">{t("auth:language.message")}</Text>
            </View>
            <View
              role="radiogroup"
              aria-label={t("auth:language.title")}
              className="gap-2.5"
            >
              {LANGUAGES.map((option) => (
                <OptionRow
                  key={option}
                  label={t(`languages.${option}`)}
                  selected={option === language}
                  onPress={() => setLanguage(option)}
                />
              ))}
            </View>
          </View>
        </View>
      </Screen>
    </DirectionView>
  );
}
