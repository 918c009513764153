import { Stack } from "expo-router";
import { Reminders } from "@/features/reminders/Reminders";
import { hideWhileCovered, STACK_OPTIONS } from "./coveredScreens";
import { CrashWithWayBack } from "./CrashScreen";

export function MemberStack() {
  return (
    <>
      <Stack
        screenOptions={STACK_OPTIONS}
        screenLayout={hideWhileCovered}
        unstable_screenErrorBoundary={CrashWithWayBack}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Reminders />
    </>
  );
}
