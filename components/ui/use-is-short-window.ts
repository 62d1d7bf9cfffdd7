import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 640;

/** True on small phones, where decoration shrinks so that the content shows without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
