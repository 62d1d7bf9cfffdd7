import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused and `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || !isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
