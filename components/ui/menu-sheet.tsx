import type { ReactNode } from "react";

import type { TileColor } from "@/constants/theme";
import { useDeferredAction } from "@/hooks/use-deferred-action";

import { BottomSheet, type SheetProps } from "./bottom-sheet";
import type { IconName } from "./icon";
import { Row } from "./row";
import { RowGroup } from "./row-group";

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  color?: TileColor;
  destructive?: boolean;
  disabled?: boolean;
  /** Called once the menu has left the screen, so it may open another sheet. */
  onSelect: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, "onDismissed"> {
  actions: MenuAction[];
}

export function MenuSheet({
  actions,
  ...sheetProps
}: Readonly<MenuSheetProps>): ReactNode {
  const deferred = useDeferredAction();

  return (
    <BottomSheet {...sheetProps} onDismissed={deferred.run}>
      <RowGroup filled>
        {actions.map(({ onSelect, ...rowProps }, index) => (
          <Row
            key={index}
            {...rowProps}
            showsChevron={false}
            onPress={() => {
              deferred.defer(onSelect);
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
