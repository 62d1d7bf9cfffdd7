import { type ReactNode, useRef } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/bottom-sheet";
import type { IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import type { TileColor } from "@/constants/theme";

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
  const pendingAction = useRef<(() => void) | null>(null);

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={runPendingAction}>
      <RowGroup>
        {actions.map(({ onSelect, ...rowProps }, index) => (
          <Row
            key={index}
            {...rowProps}
            showsChevron={false}
            onPress={() => {
              pendingAction.current = onSelect;
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
