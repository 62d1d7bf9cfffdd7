import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { joinClasses } from "@/components/ui/class-names";
import { GradientSurface } from "@/components/ui/gradient-surface";
import { IconButton } from "@/components/ui/icon-button";
import { CONTENT_COLUMN } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useFormat } from "@/hooks/use-format";
import { useMe } from "@/hooks/use-me";
import { getInitials } from "@/lib/format/initials";

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation("profile");
  const router = useRouter();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const catalogue = useCatalogue().data;
  const name = me.displayName ?? "";
  const major = catalogue?.majors.find(({ id }) => id === me.majorId);
  const university = catalogue?.universities.find(
    ({ id }) => id === me.universityId,
  );
  const details = format.details([
    me.role !== "student" && t(`roles.${me.role}`),
    major && format.localize(major, "name"),
    university && format.localize(university, "name"),
  ]);

  return (
    <GradientSurface
      patternSize={48}
      className="rounded-b-3xl pb-6"
      style={{ paddingTop: insets.top + 20 }}
    >
      <View
        className={joinClasses(
          CONTENT_COLUMN,
          "flex-row items-center gap-4 pe-3 ps-6",
        )}
      >
        <View
          aria-hidden
          className="size-16 items-center justify-center rounded-full bg-on-color"
        >
          <Text allowFontScaling={false} variant="heading" tone="primary">
            {getInitials(name)}
          </Text>
        </View>
        <View className="flex-1">
          <Text
            role="heading"
            variant="heading"
            tone="on-color"
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text variant="caption" tone="on-color" numberOfLines={2}>
            {details || t("roles.student")}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          tone="on-color"
          label={t("edit.title")}
          onPress={() => router.push("/edit-profile")}
        />
      </View>
    </GradientSurface>
  );
}
