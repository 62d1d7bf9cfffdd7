import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken, TileColor } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";

import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Pressable } from "./pressable";
import { RowText } from "./row-text";
import { Switch } from "./switch";
import { Text } from "./text";

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  color?: TileColor;
  destructive?: boolean;
  disabled?: boolean;
}

interface RowProps extends RowLabelProps {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  showsChevron?: boolean;
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const ROW_CLASSES = "min-h-[54px] flex-row items-center gap-3 px-4 py-2";

function RowLabel({
  label,
  description,
  icon,
  color,
  destructive,
  disabled,
}: Readonly<RowLabelProps>): ReactNode {
  const enabledTone: ColorToken = destructive ? "danger" : "foreground";

  return (
    <>
      {icon && (
        <IconTile icon={icon} color={color ?? (destructive ? "red" : "blue")} />
      )}
      <RowText
        label={label}
        description={description}
        variant="label"
        weight="regular"
        tone={disabled ? "muted" : enabledTone}
      />
    </>
  );
}

export function Row({
  value,
  trailing,
  onPress,
  showsChevron,
  ...labelProps
}: Readonly<RowProps>): ReactNode {
  const format = useFormat();
  const hasChevron =
    showsChevron ?? (onPress !== undefined && !labelProps.destructive);
  const content = (
    <>
      <RowLabel {...labelProps} />
      {value ? (
        <Text tone="muted" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  return onPress ? (
    <Pressable
      aria-label={format.list([
        labelProps.label,
        labelProps.description,
        value,
      ])}
      disabled={labelProps.disabled}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}

export function SwitchRow({
  value,
  onValueChange,
  ...labelProps
}: Readonly<SwitchRowProps>): ReactNode {
  return (
    <Switch
      label={labelProps.label}
      value={value}
      onValueChange={onValueChange}
      disabled={labelProps.disabled}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
    </Switch>
  );
}
