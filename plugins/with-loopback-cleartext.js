const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");
const fs = require("node:fs/promises");
const path = require("node:path");

const RESOURCE_NAME = "network_security_config";

const RELEASE_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
`;

// A network security config overrides usesCleartextTraffic, which debug builds need for Metro.
const DEBUG_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

const CONFIGS_BY_SOURCE_SET = {
  main: RELEASE_CONFIG,
  debug: DEBUG_CONFIG,
  debugOptimized: DEBUG_CONFIG,
};

async function writeSecurityConfigs(androidRoot) {
  for (const [sourceSet, xml] of Object.entries(CONFIGS_BY_SOURCE_SET)) {
    const directory = path.join(androidRoot, "app/src", sourceSet, "res/xml");
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), xml);
  }
}

/**
 * Lets Android release builds use HTTP for 127.0.0.1 only, where downloads are played from.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLoopbackCleartext(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });

  return withDangerousMod(configWithManifest, [
    "android",
    async (mod) => {
      await writeSecurityConfigs(mod.modRequest.platformProjectRoot);
      return mod;
    },
  ]);
};
