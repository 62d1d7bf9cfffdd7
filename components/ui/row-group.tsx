import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { Divider } from "./divider";
import { Text } from "./text";

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

export function RowGroup({
  title,
  footer,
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
      <View className="overflow-hidden rounded-xl bg-surface">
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
