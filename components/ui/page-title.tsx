import type { ReactNode } from "react";

import { Text } from "./text";

// The bar has one line, so its title scales less than the content, as the system's does.
const MAX_TEXT_SCALE = 1.3;

/** The title in a page's top bar. */
export function PageTitle({
  children,
}: Readonly<{ children: string }>): ReactNode {
  return (
    <Text
      role="heading"
      variant="section"
      weight="semibold"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
    >
      {children}
    </Text>
  );
}
