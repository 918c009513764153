const { transformSync } = require("esbuild");

/** For libraries that need nothing of Babel's, which is slow over them. */
module.exports = {
  process: (source, file, { transformerConfig: { platform } }) =>
    transformSync(source, {
      // In an .mjs file, a default import would be the whole of a converted module.
      sourcefile: file.replace(/\.mjs$/, ".js"),
      ...{ sourcemap: true, format: "cjs" },
      ...{
        loader: file.match(/tsx?$/)?.[0] ?? "jsx",
        jsx: "automatic",
        jsxImportSource: "nativewind",
      },
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    }),
};
