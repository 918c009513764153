/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
};
