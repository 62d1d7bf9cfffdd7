import { execFileSync } from "node:child_process";

// Runs the config plugins on the templates of the native projects, without writing the projects.
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        MUDARRAJ_PASSKEY_RP_ID: "learn.example.edu",
      },
    },
  ),
)._internal.modResults;

type ManifestElement = { $: Record<string, string> };

describe("iOS", () => {
  it("has an Arabic text for each permission that a release build requests", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter(
      // The development client's build phase removes this key from release builds.
      (key) =>
        key.endsWith("UsageDescription") &&
        key !== "NSLocalNetworkUsageDescription",
    );

    expect(Object.keys(require("@/assets/locales/ar.json").ios)).toEqual(
      expect.arrayContaining(usageKeys),
    );
  });

  it("allows cleartext on the local network only", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("runs audio and the notification poll in the background", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(["audio", "processing"]),
    );
  });

  it("is entitled to the passkey domain and nothing else", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.associated-domains": [
        "webcredentials:learn.example.edu",
      ],
    });
  });
});

describe("Android", () => {
  const { manifest } = android.manifest;
  const [{ $: application }] = manifest.application;

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return (manifest["uses-permission"] as ManifestElement[])
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  }

  it("requests exact alarms and background playback", () => {
    expect(listPermissions({ isRemoved: false })).toEqual(
      expect.arrayContaining([
        "SCHEDULE_EXACT_ALARM",
        "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      ]),
    );
  });

  it("removes the sensitive permissions that libraries declare", () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        "READ_MEDIA_IMAGES",
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
      ]),
    );
  });

  it("keeps files out of backups and device transfers", () => {
    expect(application).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  it("takes its cleartext policy from the network security config", () => {
    expect(application["android:networkSecurityConfig"]).toBe(
      "@xml/network_security_config",
    );
  });

  it("supports a right-to-left layout", () => {
    expect(application["android:supportsRtl"]).toBe("true");
  });
});
