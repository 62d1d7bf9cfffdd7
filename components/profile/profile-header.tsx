import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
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

const PATTERN_SIZE = 48;

/** Repeats the top of the header, so that scrolled rows never pass under the status bar's light text. */
export function StatusBarBackdrop({
  headerHeight,
}: Readonly<{ headerHeight: number }>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute end-0 start-0 top-0 overflow-hidden"
      style={{ height: insets.top }}
    >
      <GradientSurface
        patternSize={PATTERN_SIZE}
        style={{ height: headerHeight }}
      />
    </View>
  );
}

export function ProfileHeader({
  onLayout,
}: Readonly<Pick<ViewProps, "onLayout">>): ReactNode {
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
      patternSize={PATTERN_SIZE}
      onLayout={onLayout}
      className="pb-14"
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
