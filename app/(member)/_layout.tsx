import { Stack } from "expo-router";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function MemberStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
