const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/**
 * Excludes the iOS documents directory from backups. It holds downloads and stores whose keys
 * never leave the device. Prebuild fails if the template no longer contains the anchor.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "mudarraj-backup-exclusion",
      src: mod.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor:
        /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "    //",
    }).contents;
    return mod;
  });
};
