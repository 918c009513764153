const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders = [__dirname];
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.dev|test-results)[\\/]/].flat();
// Metro inlines these settings but leaves them out of its cache key.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
);

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
