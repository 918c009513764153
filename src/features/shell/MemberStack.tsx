import { Stack } from "expo-router";
import { useMe } from "@/stores/useSessionStore";

export function MemberStack() {
  const me = useMe();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={me.role === "admin"}>
        <Stack.Screen name="stores/new" />
      </Stack.Protected>
    </Stack>
  );
}
