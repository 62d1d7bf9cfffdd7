import "@expo/metro-runtime";

import { Platform } from "react-native";

import type { Services } from "@/services/create-services";

import { registerApp } from "../register-app";

declare global {
  var appServices: Services;
}

// Each module is loaded on its own platform only: native modules throw in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
const {
  createDevAdapters,
}: typeof import("./browser-adapters") | typeof import("./phone-adapters") =
  Platform.OS === "web"
    ? require("./browser-adapters")
    : require("./phone-adapters");

// For end-to-end tests and the debugger's console.
globalThis.appServices = registerApp(createDevAdapters());
