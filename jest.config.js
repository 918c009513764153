/** Packages that ship ES modules, beyond those that the preset already transforms. */
const ES_MODULES = "firebase|@firebase|lucide-react-native|@shopify/flash-list|d3-|internmap";

function project(platform) {
  const { watchPlugins: _rootOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 300_000 };
