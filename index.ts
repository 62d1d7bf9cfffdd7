import "@expo/metro-runtime";

import { createNativeAdapters } from "@/lib/device/native-adapters";
import { startCrashReporting } from "@/lib/sentry/start-crash-reporting";

import { registerApp } from "./register-app";

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");
}
registerApp(createNativeAdapters(apiBaseUrl.replace(/\/$/, "")));
