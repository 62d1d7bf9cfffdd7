import { createContext, use } from "react";

import type { Direction } from "@/constants/preferences";

export const DirectionContext = createContext<Direction>("ltr");

/** The layout direction of the nearest DirectionView. */
export function useDirection(): Direction {
  return use(DirectionContext);
}
