import type { ExpoConfig } from "expo/config";

import englishStrings from "./assets/locales/en.json";
import { version } from "./package.json";

// Expo evaluates this file in Node, without the app's modules, so it cannot import the theme.
const PRIMARY_COLOR = "#2563EB";
const DARK_BACKGROUND_COLOR = "#151718";

const applicationId = process.env.MUDARRAJ_APPLICATION_ID || "app.mudarraj";
const passkeyDomain = process.env.MUDARRAJ_PASSKEY_RP_ID;

const config: ExpoConfig = {
  name: "Mudarraj",
  slug: "mudarraj",
  scheme: "mudarraj",
  version,
  platforms: ["ios", "android"],
  // The app locks portrait at launch, and the player unlocks it.
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: { ar: "./assets/locales/ar.json", en: "./assets/locales/en.json" },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    // An iPad ignores orientation locks while multitasking is allowed.
    requireFullScreen: true,
    associatedDomains: passkeyDomain
      ? [`webcredentials:${passkeyDomain}`]
      : undefined,
    infoPlist: {
      CFBundleLocalizations: ["ar", "en"],
      // The app sets its own direction; otherwise the slider would follow the device's language.
      // expo-localization's option would also turn RTL off on Android, which needs it.
      ExpoLocalization_supportsRTL: false,
      // Downloads play from an HTTP server on 127.0.0.1.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: applicationId,
    // A restored backup would hold downloads and stores without the keys that decrypt them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      monochromeImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      // expo-screen-capture declares it to detect screenshots, which the app does not do.
      "android.permission.READ_MEDIA_IMAGES",
      // Only the development menu draws over other apps, and the debug manifest declares it.
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-localization",
    "expo-background-task",
    ["expo-screen-orientation", { initialOrientation: "PORTRAIT_UP" }],
    // Its backup rules also keep files out of Android's device-to-device transfer, which ignores allowBackup.
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: true },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: PRIMARY_COLOR,
        dark: {
          image: "./assets/images/splash-icon.png",
          backgroundColor: DARK_BACKGROUND_COLOR,
        },
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: PRIMARY_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: englishStrings.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    // Audio-only lectures continue in the background; picture-in-picture would escape the capture block.
    [
      "expo-video",
      { supportsBackgroundPlayback: true, supportsPictureInPicture: false },
    ],
    [
      "@sentry/react-native/expo",
      {
        organization: process.env.SENTRY_ORG,
        project: process.env.SENTRY_PROJECT,
        url: process.env.SENTRY_URL,
        disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN,
      },
    ],
    "./plugins/with-loopback-cleartext",
    "./plugins/with-backup-exclusion",
  ],
  experiments: { reactCompiler: true },
};

export default config;
