import { useScrollToTop } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use, type PropsWithChildren, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePendingAction } from "@/hooks/use-pending-action";
import { useScrollToFocusedInput } from "@/hooks/use-scroll-to-focused-input";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { BackButton } from "./back-button";
import { joinClasses } from "./class-names";
import { OfflineBanner } from "./offline-banner";
import { PageTitle } from "./page-title";
import { Text } from "./text";

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, such as a List. */
  scroll?: boolean;
  /** The grey background and narrower gutter of RowGroup lists. */
  grouped?: boolean;
  /** Content starts under the status bar and has no gutter; the offline banner moves to the bottom. */
  edgeToEdge?: boolean;
  onRefresh?: () => Promise<unknown>;
}

interface TabScreenProps extends ScreenProps {
  title: string;
  action?: ReactNode;
}

interface PageScreenProps extends ScreenProps {
  title?: string;
  action?: ReactNode;
  onBack?: () => void;
}

/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN = "w-full max-w-content self-center";

export function Screen({
  header,
  footer,
  scroll = true,
  grouped = false,
  edgeToEdge = false,
  onRefresh,
  children,
}: Readonly<ScreenProps>): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const refresh = usePendingAction(onRefresh);
  const scrollViewProps = useScrollToFocusedInput();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  useScrollToTop(scrollViewProps.ref);

  return (
    <View
      className={joinClasses(
        "flex-1",
        grouped ? "bg-grouped-background" : "bg-background",
      )}
      style={{
        paddingTop: edgeToEdge ? 0 : insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      {/* Android is edge-to-edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={CONTENT_COLUMN}>
          {!edgeToEdge && <OfflineBanner />}
          {header}
        </View>
        {scroll ? (
          <ScrollView
            {...scrollViewProps}
            className="flex-1"
            contentContainerClassName={joinClasses(
              "grow pb-6",
              !edgeToEdge &&
                `${CONTENT_COLUMN} gap-4 pt-2 ${grouped ? "px-4" : "px-6"}`,
            )}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refresh.isPending}
                  onRefresh={refresh.run}
                  tintColor={colors.muted}
                  colors={[colors.primary]}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View className={joinClasses("flex-1", CONTENT_COLUMN)}>
            {children}
          </View>
        )}
        <View className={CONTENT_COLUMN}>
          {edgeToEdge && <OfflineBanner />}
          {footer && <View className="gap-2 px-6 py-3">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function TabScreen({
  title,
  action,
  header,
  ...props
}: Readonly<TabScreenProps>): ReactNode {
  return (
    <Screen
      {...props}
      header={
        <View className="gap-2 px-6 pb-2 pt-4">
          <View className="flex-row items-center gap-2">
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            {action && (
              <View className="-me-2 flex-row items-center">{action}</View>
            )}
          </View>
          {header}
        </View>
      }
    />
  );
}

export function PageScreen({
  title,
  action,
  header,
  onBack,
  ...props
}: Readonly<PageScreenProps>): ReactNode {
  return (
    <Screen
      {...props}
      header={
        <>
          <View className="min-h-14 flex-row items-center gap-1 px-2">
            <BackButton onPress={onBack} />
            <View className="flex-1">
              {title ? <PageTitle>{title}</PageTitle> : null}
            </View>
            <View className="min-w-11 flex-row items-center justify-end">
              {action}
            </View>
          </View>
          {header && <View className="gap-2 px-6 pb-2">{header}</View>}
        </>
      }
    />
  );
}
