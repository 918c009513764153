import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createFirebaseClient } from "@/lib/firebaseClient";
import { startLinewalk } from "@/startLinewalk";
import { toastReminder } from "@/ui/toast";
import { EMULATOR_OPTIONS, pointAtEmulators } from "./emulatorClient";
import { localBilling } from "./localBilling";
import { localMediaStore } from "./localMediaStore";
import { localNotifier } from "./localNotifier";
import { portsFrom } from "./ports";

const { hostname, port } =
  Platform.OS === "web" ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);

startLinewalk(
  () => pointAtEmulators(createFirebaseClient(EMULATOR_OPTIONS), hostname, portsFrom(Number(port))),
  {
    billing: localBilling(AsyncStorage),
    mediaStore: localMediaStore(),
    notifier: localNotifier(toastReminder),
  },
);
