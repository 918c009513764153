import { Stack } from "expo-router";
import { useEffect } from "react";
import { Reminders } from "@/features/reminders/Reminders";
import { AwakeWhileTiming } from "@/features/timers/components/AwakeWhileTiming";
import { RetryProvider } from "@/providers/RetryProvider";
import { dismissDialog } from "@/ui/Dialog";
import { hideWhileCovered, STACK_OPTIONS } from "./coveredScreens";
import { CrashWithWayBack } from "./CrashScreen";

export function MemberStack() {
  // A question left open must not be answered by whoever signs in next.
  useEffect(() => dismissDialog, []);
  return (
    <RetryProvider>
      <Stack
        screenOptions={STACK_OPTIONS}
        screenLayout={hideWhileCovered}
        unstable_screenErrorBoundary={CrashWithWayBack}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Reminders />
      <AwakeWhileTiming />
    </RetryProvider>
  );
}
