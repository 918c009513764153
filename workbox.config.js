/** The service worker that lets the web build start with no connection. */
module.exports = {
  globDirectory: "dist",
  swDest: "dist/sw.js",
  globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
  // Expo keeps packages' fonts under assets/node_modules, which Workbox skips by default.
  globIgnores: ["_expo/static/js/{ios,android}/**"],
  maximumFileSizeToCacheInBytes: 12 * 1024 * 1024,
  navigateFallback: "/index.html",
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
};
