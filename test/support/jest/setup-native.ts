import "@shopify/flash-list/jestSetup";
// Also installs the mocks of Reanimated, Gesture Handler and expo-linking.
import "expo-router/testing-library";

import { configure } from "@testing-library/react-native";
import { useRef } from "react";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@expo/ui/community/bottom-sheet", () =>
  require("../mocks/bottom-sheet"),
);
jest.mock("expo-video", () => require("../mocks/expo-video"));

// Reanimated's mock returns a new ref on each render, unlike the library, and Sortable warns of that.
jest
  .spyOn(jest.requireMock("react-native-reanimated"), "useAnimatedRef")
  .mockImplementation(() => useRef(null));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // A real server answers at any time, so React renders as on a phone and does not demand act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
