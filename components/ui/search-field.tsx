import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDirection } from "@/hooks/use-direction";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

type SearchFieldProps = TextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
};

export function SearchField(props: Readonly<SearchFieldProps>): ReactNode {
  const { t } = useTranslation();
  const direction = useDirection();

  return (
    <View className="flex-row items-center rounded-2xl bg-fill ps-3.5">
      <Icon name="search" size={19} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        direction={direction}
        {...props}
        className="min-h-12 min-w-0 flex-1 px-2.5 py-2"
      />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          size={19}
          tone="muted"
          label={t("actions.clear")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
