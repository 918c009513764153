/** Packages that ship ES modules, beyond those that the preset already transforms. */
const ES_MODULES = "firebase|@firebase|lucide-react-native|@shopify/flash-list|d3-|internmap";
/** The router's testing library is left to Babel, which hoists its mocks. */
const PLAIN_LIBRARIES = `/node_modules/(${ES_MODULES}|expo-router/build/(?!testing)).*\\.m?js$`;

function project(platform) {
  const { watchPlugins: _rootOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
    transform: {
      [PLAIN_LIBRARIES]: ["<rootDir>/test/native/support/quickTransform.js", { platform }],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 300_000 };
