import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

const HAPTICS: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
};

export function useHaptics(): Haptics {
  return HAPTICS;
}
