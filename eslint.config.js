const { readdirSync, readFileSync } = require("node:fs");
const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Imports run one way, from the first layer to the last.
const LAYERS = [
  "app",
  "src/features",
  "src/providers",
  "src/hooks",
  "src/stores",
  "src/services",
  "src/lib",
  "src/domain",
];
const folders = (names) => names.map((name) => `./${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: folders(LAYERS.slice(0, index + 1)),
  })),
  { target: "./src/ui", from: folders(LAYERS.slice(0, -1)) },
  { target: folders(LAYERS.slice(LAYERS.indexOf("src/stores"))), from: "./src/ui" },
  { target: "./functions", from: "./src", except: ["./domain"] },
  { target: folders(["app", "src"]), from: "./functions" },
  {
    target: folders(["app", "src", "functions", "index.tsx"]),
    from: folders(["dev", "test", "bench"]),
    message: "What ships never imports stand-ins, tests or benchmarks.",
  },
];

const banned = (...patterns) => ({
  "no-restricted-imports": [
    "error",
    {
      paths: [
        { name: "dayjs/plugin/timezone", message: "It breaks on Hermes. Use @/domain/calendar." },
        { name: "zod", message: "Use zod/mini." },
        {
          name: "lucide-react-native",
          message: "Import each icon by path.",
          allowTypeImports: true,
        },
        { name: "react-native", importNames: ["Text"], message: "Use @/ui/Text." },
        { name: "@expo/vector-icons", message: "Import the icon set by path." },
      ],
      patterns,
    },
  ],
});

// import/namespace parses all that a file imports, so it runs only where it can find what tsc cannot.
const UNTYPED_NAMESPACE_USERS = ["bench", "scripts", "test"]
  .flatMap((folder) =>
    readdirSync(`${__dirname}/${folder}`, { recursive: true }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => /\.[jt]sx?$/.test(file))
  .filter((file) => readFileSync(`${__dirname}/${file}`, "utf8").includes("* as "));

module.exports = defineConfig([
  { ignores: ["dist", ".dev", "**/.expo", "**/functions/lib", "test-results", "**/expo-env.d.ts"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "import/namespace": "off",
      "import/no-restricted-paths": ["error", { zones }],
      eqeqeq: ["error", "always", { null: "ignore" }],
      ...banned(),
    },
  },
  { files: UNTYPED_NAMESPACE_USERS, rules: { "import/namespace": "error" } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
    },
  },
  {
    files: ["app/**", "src/{features,hooks,providers,ui}/**"],
    rules: banned({
      group: ["firebase/*", "@react-native-async-storage/*"],
      message: "Screens go through the stores and services.",
    }),
  },
  { files: ["src/ui/Text.tsx"], rules: { "no-restricted-imports": "off" } },
  {
    files: ["src/domain/**"],
    rules: banned({
      regex: "^(react|expo|firebase|node:|zustand)",
      message: "The domain is pure, and shared with the functions.",
    }),
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
