import type { FirebaseOptions } from "firebase/app";

export function firebaseOptionsFromBuild(): FirebaseOptions {
  // Expo inlines only variables that are spelled out in full.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missing = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));
  if (missing.length > 0) {
    throw new Error(
      `This build has no ${missing.join(", ")}. Fill in .env as .env.example shows, then build again.`,
    );
  }
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
