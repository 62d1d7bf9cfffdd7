import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { joinClasses } from "./class-names";
import { Divider } from "./divider";
import { Text } from "./text";

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
  /** For a sheet, whose light background is the colour of the default surface. */
  filled?: boolean;
}

export function RowGroup({
  title,
  footer,
  filled = false,
  children,
}: Readonly<RowGroupProps>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-1.5">
      {title ? (
        <Text role="heading" variant="caption" tone="muted" className="px-4">
          {title}
        </Text>
      ) : null}
      <View
        className={joinClasses(
          "overflow-hidden rounded-xl",
          filled ? "bg-fill" : "bg-surface",
        )}
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="caption" tone="muted" className="px-4">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
