import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";

export interface TabStyle {
  icon:
    | "home"
    | "compass"
    | "library"
    | "timer"
    | "chatbubbles"
    | "calendar"
    | "person";
  tone: Tone;
}

interface TabButtonProps extends TabStyle {
  label: string;
  /** Already formatted in the user's digits. */
  badge?: string | number;
  hasEqualWidth: boolean;
  isSelected: boolean;
  onPress(): void;
}

const LABEL_STYLE = { fontSize: 11, lineHeight: 17 };

export function TabButton({
  icon,
  tone,
  label,
  badge,
  hasEqualWidth,
  isSelected,
  onPress,
}: Readonly<TabButtonProps>): ReactNode {
  const currentTone = isSelected ? tone : "muted";

  // As in the system's tab bars, text keeps its size and a long press on iOS enlarges it.
  return (
    <Pressable
      role="tab"
      aria-label={badge === undefined ? label : `${badge} ${label}`}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic
      onPress={onPress}
      className={joinClasses(
        "min-w-11 items-center gap-0.5 pt-2 pb-1",
        hasEqualWidth ? "flex-1" : "grow",
      )}
    >
      <View>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          tone={currentTone}
        />
        {badge !== undefined && (
          // Without a width of its own, Yoga limits an absolute view to the icon's width.
          <View className="absolute start-3.5 -top-1 w-10 items-start">
            <View className="min-w-4.5 items-center rounded-full bg-danger-solid px-1">
              <Text
                weight="semibold"
                tone="on-color"
                allowFontScaling={false}
                numberOfLines={1}
                style={LABEL_STYLE}
              >
                {badge}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text
        weight="medium"
        tone={currentTone}
        allowFontScaling={false}
        numberOfLines={1}
        style={LABEL_STYLE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
