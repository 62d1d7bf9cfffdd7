// Compiles global.css for native as Metro does: Tailwind, then the react-native-css compiler.
const tailwind = require("@tailwindcss/postcss");
const fs = require("node:fs");
const path = require("node:path");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

const { OUTPUT_DIRECTORY, ROOT_DIRECTORY } = require("../../../scripts/paths");

module.exports = async function compileStylesheet() {
  const sourcePath = path.join(ROOT_DIRECTORY, "global.css");
  const { css } = await postcss([tailwind()]).process(
    fs.readFileSync(sourcePath, "utf8"),
    { from: sourcePath },
  );
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, "stylesheet.json"),
    JSON.stringify(compile(css, {}).stylesheet()),
  );
};
