import { Stack } from "expo-router";
import { Reminders } from "@/features/reminders/Reminders";

export function MemberStack() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Reminders />
    </>
  );
}
