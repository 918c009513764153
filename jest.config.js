/** Packages that ship ES modules, beyond those that the preset already transforms. */
const ES_MODULES = "firebase|@firebase|lucide-react-native|@shopify/flash-list|d3-|internmap";
const PLAIN_FOLDERS = [
  ES_MODULES,
  // Babel must hoist the router's mocks, and write out each native component from its spec.
  "expo-router/build/(?!testing)",
  "react-native-(gesture-handler|reanimated|screens|svg|worklets)/(src|lib)/(?!.*(NativeComponent|fabric|specs))",
];
const PLAIN_LIBRARIES = `/node_modules/(${PLAIN_FOLDERS.join("|")}).*\\.(m?js|tsx?)$`;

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
