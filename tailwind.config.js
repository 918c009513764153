/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      // What react-native-web gives a Text, for the few plain elements of the web build.
      fontFamily: {
        system:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      },
    },
  },
};
