import Constants from "expo-constants";
import { openURL } from "expo-linking";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

type OpenInAppProps = { secret: string; purpose: string };

/** Hands an unspent link from the browser to the phone app. */
export function OpenInApp(link: OpenInAppProps) {
  const [tried, setTried] = useState(false);
  if (Platform.OS !== "web") return null;
  function open() {
    setTried(true);
    // The router drops the fragment of an app link. No server sees this query.
    void openURL(`${Constants.expoConfig?.scheme}://link?${new URLSearchParams(link)}`);
  }
  return (
    <>
      <Button label="Open in the app" variant="secondary" icon={Smartphone} onPress={open} />
      <Notice
        tone="info"
        message={tried ? "If nothing opened, the app is not on this device. Carry on here." : null}
      />
    </>
  );
}
