// babel-jest keys its cache by absolute paths, so every checkout would transform React Native
// again, which takes about a minute for each platform. Packages get a key without them.
const babelJest = require("babel-jest");
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const hashText = (text) => createHash("sha256").update(text).digest("hex");

// The lock file pins Babel, its presets and its plugins.
const lockFileHash = hashText(
  readFileSync(require.resolve("../../../package-lock.json")),
);

exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey(sourceText, sourcePath, options) {
      const relativePath = path.relative(options.config.rootDir, sourcePath);
      if (!relativePath.startsWith("node_modules")) {
        return transformer.getCacheKey(sourceText, sourcePath, options);
      }
      return hashText(
        JSON.stringify([
          lockFileHash,
          babelOptions.caller,
          process.env.NODE_ENV,
          relativePath,
          sourceText,
        ]),
      );
    },
  };
};
