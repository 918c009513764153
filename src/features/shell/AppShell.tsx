import { Stack } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import HardDrive from "lucide-react-native/icons/hard-drive";
import { useEffect } from "react";
import { View } from "react-native";
import { errorMessage } from "@/domain/errors";
import { resumeSession } from "@/stores/session";
import { useSessionStore } from "@/stores/useSessionStore";
import { DialogHost } from "@/ui/Dialog";
import { EmptyState } from "@/ui/EmptyState";
import { ToastHost } from "@/ui/toast";
import { useHeldLink } from "./hooks/useHeldLink";

export function AppShell() {
  const phase = useSessionStore((session) => session.phase);
  useEffect(() => {
    if (phase !== "starting") hideSplash();
  }, [phase]);
  useHeldLink();

  if (phase === "starting") return null;
  if (phase === "unreadable") {
    return (
      <EmptyState
        icon={HardDrive}
        title="Could not open your work"
        message={errorMessage("device-unreadable")}
        action={{ label: "Try again", onPress: resumeSession }}
      />
    );
  }
  return (
    <View className="flex-1 bg-white">
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={phase === "member"}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "signedOut"}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/sign-up" />
          <Stack.Screen name="(auth)/email-link" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "unaffiliated"}>
          <Stack.Screen name="(auth)/set-up" />
        </Stack.Protected>
      </Stack>
      <DialogHost />
      <ToastHost />
    </View>
  );
}
