import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import type { TileColor } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useIsOffline } from "@/hooks/use-is-offline";

interface RemovableRowProps {
  icon: IconName;
  color: TileColor;
  label: string;
  description: string;
  actionLabel: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  onRemove: () => Promise<unknown>;
}

export function RemovableRow({
  actionLabel,
  confirmation,
  onRemove,
  ...rowProps
}: Readonly<RemovableRowProps>): ReactNode {
  const format = useFormat();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Row
        {...rowProps}
        trailing={
          <Button
            variant="plain"
            size="small"
            tone="danger"
            className="-me-3 max-w-[40%]"
            label={actionLabel}
            accessibilityLabel={format.list([actionLabel, rowProps.label])}
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        {...confirmation}
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onRemove}
      />
    </>
  );
}
