import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";

// The package's React Native build exports this, but its shared types leave it out.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
