import {
  BottomSheet as NativeBottomSheet,
  type BottomSheetMethods,
} from "@expo/ui/community/bottom-sheet";
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LANGUAGE_DIRECTIONS } from "@/constants/preferences";
import { useFormat } from "@/hooks/use-format";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { useScrollToFocusedInput } from "@/hooks/use-scroll-to-focused-input";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { DirectionView } from "./direction-view";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

export interface SheetProps {
  visible: boolean;
  /** Called when the user asks to close: the button, a swipe, the scrim or Android's back. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS cannot present another sheet before then. */
  onDismissed?: () => void;
  title: string;
  message?: string;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  footer?: ReactNode;
}

const MAX_HEIGHT_FRACTION = 0.82;
/** Android's drag handle, which is taller than that of iOS. */
const HANDLE_HEIGHT = 48;

/** The system lifts a sheet above the keyboard, but clips content that no longer fits. */
function useMaxContentHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return Math.min(
    height * MAX_HEIGHT_FRACTION,
    height - insets.top - insets.bottom - keyboardHeight - HANDLE_HEIGHT,
  );
}

function SheetContent({
  visible,
  onClose,
  title,
  message,
  footer,
  children,
}: Readonly<BottomSheetProps>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const maxHeight = useMaxContentHeight();
  const scrollViewProps = useScrollToFocusedInput();

  return (
    <DirectionView
      aria-hidden={!visible}
      direction={LANGUAGE_DIRECTIONS[language]}
      className="pb-4"
      style={{ maxHeight }}
    >
      <View className="flex-row items-center gap-2 pe-3 ps-6">
        <Text role="heading" variant="section" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="close"
          tone="muted"
          label={t("actions.close")}
          onPress={onClose}
        />
      </View>
      <ScrollView
        {...scrollViewProps}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName="gap-4 px-6 py-2"
      >
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
      </ScrollView>
      {footer && <View className="gap-1 px-6 pt-3">{footer}</View>}
    </DirectionView>
  );
}

export function BottomSheet(props: Readonly<BottomSheetProps>): ReactNode {
  const { visible, onClose, onDismissed } = props;
  const colors = useThemeColors();
  // The content stays mounted during the closing animation.
  const [isMounted, setIsMounted] = useState(visible);
  const sheetRef = useRef<BottomSheetMethods>(null);

  // Not through `index`, which on Android removes the sheet without an animation.
  useEffect(() => {
    if (!visible) sheetRef.current?.close();
  }, [visible]);

  if (visible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  function handleDismissal(): void {
    setIsMounted(false);
    if (visible) onClose();
    onDismissed?.();
  }

  return (
    <NativeBottomSheet
      enablePanDownToClose
      ref={sheetRef}
      onClose={handleDismissal}
      backgroundStyle={{
        backgroundColor: colors.sheet,
        paddingHorizontal: 0,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
      }}
    >
      {/* The sheet is a separate view tree, which inherits neither variables nor direction. */}
      <ThemeScope colors={colors}>
        <SheetContent {...props} />
      </ThemeScope>
    </NativeBottomSheet>
  );
}
