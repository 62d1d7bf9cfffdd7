import { useWindowDimensions } from "react-native";

interface WindowSizeClass {
  /** Text that must fit on one line uses a smaller style. */
  isNarrow: boolean;
  /** Decoration shrinks, so that the content shows without scrolling. */
  isShort: boolean;
}

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 640;

export function useWindowSizeClass(): WindowSizeClass {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
