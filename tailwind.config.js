const { mapValues } = require("es-toolkit/object");
const { spacing } = require("tailwindcss/defaultTheme");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // In rem, a browser's large text would widen every gutter too, and leave the words no room.
    spacing: mapValues(spacing, (size) =>
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ),
    extend: {
      // A basis is room for words, so it grows with them.
      flexBasis: spacing,
      screens: { xs: "360px" },
      // What react-native-web gives a Text, for the few plain elements of the web build.
      fontFamily: {
        system:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      },
    },
  },
};
