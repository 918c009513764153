import { findChromium } from "../../dev/runner/prerequisites";

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    // After a transport error, Firestore's SDK probes an outside address.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    "--use-fake-device-for-media-stream",
  ],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
};
