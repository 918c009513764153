import { findChromium } from "../../dev/runner/prerequisites";

const UNWANTED_FEATURES = [
  // Each of these starts a process for every new window.
  ...["WebUIOmniboxPopup", "WebUIOmniboxAimPopup", "SpareRendererForSitePerProcess"],
  // Chromium heeds only the last list, so these of Playwright's are named again.
  ...["AvoidUnnecessaryBeforeUnloadCheckSync", "DestroyProfileOnBrowserClose", "PaintHolding"],
  ...["AimEnabled", "LensOverlay", "MediaRouter", "OptimizationHints", "PreconnectToSearch"],
  ...["AvoidCorsURLLoaderRestartOnRedirect", "HttpsUpgrades", "NetworkTimeServiceQuerying"],
];

export const launchOptions = (...args) => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    // After a transport error, Firestore's SDK probes an outside address.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    `--disable-features=${UNWANTED_FEATURES}`,
    "--use-fake-device-for-media-stream",
    ...args,
  ],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
};
