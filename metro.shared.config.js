const path = require("node:path");

// The server's virtual environment, its data and test output hold no app code.
const UNWATCHED_DIRECTORIES = ["server", "output", "screenshots"];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${RegExp.escape(absolutePath)}`);
}

/** The Metro settings that the app and the dev project share. */
function withProjectSettings(config) {
  const { getTransformOptions } = config.transformer;
  return {
    ...config,
    resolver: {
      ...config.resolver,
      blockList: [
        ...[config.resolver.blockList ?? []].flat(),
        ...UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
      ],
    },
    transformer: {
      ...config.transformer,
      async getTransformOptions(...parameters) {
        const options = await getTransformOptions(...parameters);
        // Evaluates each module at its first use instead of at launch.
        return {
          ...options,
          transform: { ...options.transform, inlineRequires: true },
        };
      },
    },
  };
}

module.exports = { withProjectSettings };
