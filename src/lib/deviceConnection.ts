import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { Platform } from "react-native";

// In Chromium, NetInfo hears of a lost connection only if the estimated speed changes with it.
if (Platform.OS === "web")
  for (const event of ["online", "offline"]) window.addEventListener(event, refresh);

/** The device's own idea of whether it is connected. It can be wrong both ways. */
export function watchConnection(onChange: (online: boolean) => void): () => void {
  // Left on, the probe calls a third party's address from iOS.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
