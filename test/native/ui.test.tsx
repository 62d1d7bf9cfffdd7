import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentProps, ReactNode } from "react";
import { DeviceEventEmitter, Dimensions, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { QueryState } from "@/components/ui/query-state";
import { SwitchRow } from "@/components/ui/row";
import { Text, UserText } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { UiProvider } from "@/components/ui/ui-provider";
import { THEME_COLORS } from "@/constants/theme";
import "@/global.css";
import { ApiError } from "@/lib/api/errors";

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const MIXED_TITLE = "مقدمة في C++ (CS101)";
const timeoutError = new ApiError("timeout", 0, "no response within 15 s");

function wrapInProviders(
  children: ReactNode,
  props?: Partial<ComponentProps<typeof UiProvider>>,
) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <UiProvider
        language="en"
        digits="arabic"
        appearance="light"
        isOffline={false}
        {...props}
      >
        {children}
      </UiProvider>
    </SafeAreaInsetsContext>
  );
}

describe("tokens", () => {
  it("restyles classes when the appearance changes", async () => {
    const view = <View testID="card" className="bg-fill" />;
    await render(wrapInProviders(view));
    expect(screen.getByTestId("card")).toHaveStyle({
      backgroundColor: THEME_COLORS.light.fill,
    });

    await screen.rerender(wrapInProviders(view, { appearance: "dark" }));
    expect(screen.getByTestId("card")).toHaveStyle({
      backgroundColor: THEME_COLORS.dark.fill,
    });
  });
});

describe("Text", () => {
  it("keeps the order of an Arabic title and the alignment of an English layout", async () => {
    await render(wrapInProviders(<Text>{MIXED_TITLE}</Text>));
    expect(screen.getByText(MIXED_TITLE)).toHaveStyle({
      writingDirection: "rtl",
      direction: "rtl",
      textAlign: "end",
    });
  });

  it("pads truncated Arabic text below without changing its layout height", async () => {
    await render(wrapInProviders(<Text numberOfLines={1}>الشخصي</Text>));
    expect(screen.getByText("الشخصي")).toHaveStyle({
      paddingBottom: 3,
      marginBottom: -3,
    });
  });

  it("aligns a user's paragraph with its own script", async () => {
    await render(wrapInProviders(<UserText>{MIXED_TITLE}</UserText>));
    expect(screen.getByText(MIXED_TITLE)).toHaveStyle({
      direction: "rtl",
      textAlign: "start",
    });
  });
});

it("aligns an input to a physical edge in an Arabic layout", async () => {
  await render(
    wrapInProviders(<TextInput aria-label="Name" />, { language: "ar" }),
  );

  expect(screen.getByLabelText("Name")).toHaveStyle({ textAlign: "right" });
});

it("ignores a second tap on a button until its action settles", async () => {
  const { promise, resolve } = Promise.withResolvers<void>();
  const onPress = jest.fn(() => promise);
  await render(wrapInProviders(<Button label="Enrol" onPress={onPress} />));

  await fireEvent.press(screen.getByRole("button"));
  await fireEvent.press(screen.getByRole("button", { busy: true }));
  await act(async () => resolve());

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("toggles a switch from anywhere on its row", async () => {
  const onValueChange = jest.fn();
  await render(
    wrapInProviders(
      <SwitchRow
        label="Wi-Fi only"
        value={false}
        onValueChange={onValueChange}
      />,
    ),
  );

  await fireEvent.press(screen.getByText("Wi-Fi only"));

  expect(onValueChange).toHaveBeenCalledWith(true);
});

describe("QueryState", () => {
  function renderQuery(
    query: { data?: string; error?: unknown; refetch?: () => void },
    isOffline = false,
  ) {
    const state = (
      <QueryState
        query={{ data: undefined, error: null, refetch: jest.fn(), ...query }}
        skeleton={null}
      >
        {(data) => <Text>{data}</Text>}
      </QueryState>
    );
    return render(wrapInProviders(state, { isOffline }));
  }

  it("keeps data on screen when a refresh fails", async () => {
    await renderQuery({ data: "Anatomy", error: timeoutError });
    expect(screen.getByText("Anatomy")).toBeOnTheScreen();
  });

  it("offers Retry when nothing has loaded", async () => {
    const refetch = jest.fn();
    await renderQuery({ error: timeoutError, refetch });
    await fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(refetch).toHaveBeenCalled();
  });

  it("says that the device is offline when nothing is cached", async () => {
    await renderQuery({ error: timeoutError }, true);
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });
});

describe("sheets", () => {
  it("leaves no content under the keyboard", async () => {
    const keyboardHeight = Dimensions.get("window").height * 0.6;
    await render(
      wrapInProviders(<BottomSheet visible title="Note" onClose={jest.fn()} />),
    );

    await act(() =>
      DeviceEventEmitter.emit("keyboardDidShow", {
        endCoordinates: { height: keyboardHeight },
      }),
    );

    const content = screen.getByRole("heading").parent?.parent;
    const { maxHeight } = StyleSheet.flatten(content?.props.style);
    expect(maxHeight + keyboardHeight).toBeLessThan(
      Dimensions.get("window").height,
    );
  });

  it("keeps a confirmation open and shows the error when its action fails", async () => {
    const onClose = jest.fn();
    await render(
      wrapInProviders(
        <ConfirmSheet
          visible
          title="Delete?"
          confirmLabel="Delete"
          onClose={onClose}
          onConfirm={() => Promise.reject(timeoutError)}
        />,
      ),
    );

    await fireEvent.press(screen.getByRole("button", { name: "Delete" }));

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /taking too long/,
    );
    expect(onClose).not.toHaveBeenCalled();
  });

  it("keeps a prompt's draft when the sheet is dismissed and opened again", async () => {
    const createPrompt = (visible: boolean) =>
      wrapInProviders(
        <PromptSheet
          visible={visible}
          title="New plan"
          label="Name"
          maxLength={40}
          onClose={jest.fn()}
          onSubmit={jest.fn()}
        />,
      );
    await render(createPrompt(true));
    await fireEvent.changeText(screen.getByLabelText("Name"), "Midterm");

    await screen.rerender(createPrompt(false));
    await screen.rerender(createPrompt(true));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Midterm");
  });
});
