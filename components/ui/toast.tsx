import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { Icon } from "./icon";
import { Text } from "./text";

const TOAST_ICONS = {
  success: { name: "checkmark-circle", tone: "success" },
  error: { name: "alert-circle", tone: "danger" },
  info: { name: "information-circle", tone: "accent" },
} as const;

type ToastType = keyof typeof TOAST_ICONS;

interface ToastCardProps {
  type: ToastType;
  message?: string;
}

function ToastCard({ type, message }: Readonly<ToastCardProps>): ReactNode {
  if (!message) return null;

  return (
    <View className="mx-4 max-w-[420px] flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface px-4 py-3 shadow-lg">
      <Icon {...TOAST_ICONS[type]} />
      <Text weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
  info: ({ text1 }) => <ToastCard type="info" message={text1} />,
};

export function ToastHost(): ReactNode {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />
  );
}

/** An open sheet covers the toast, so show a sheet's errors inside it. */
export function showToast(message: string, type: ToastType = "success"): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
