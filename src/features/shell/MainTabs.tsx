import Ionicons from "@expo/vector-icons/Ionicons";
import { Tabs } from "expo-router/js-tabs";
import type { ComponentProps } from "react";
import type { ColorValue } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasRole } from "@/domain/people";
import { useMe } from "@/stores/useSessionStore";
import { COLOURS } from "@/ui/theme";
import { useRoomy } from "@/ui/useRoomy";
import { hideWhileCovered } from "./coveredScreens";

function tab(title: string, icon: ComponentProps<typeof Ionicons>["name"]) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }: { color: ColorValue }) => (
      <Ionicons aria-hidden name={icon} size={24} color={color} />
    ),
  };
}

const SURFACE = { backgroundColor: COLOURS.surface, borderColor: COLOURS.line };

const SIDE_RAIL = {
  tabBarPosition: "left",
  tabBarVariant: "material",
  tabBarLabelPosition: "below-icon",
  tabBarStyle: { ...SURFACE, width: 100 },
} as const;

export function MainTabs() {
  const insets = useSafeAreaInsets();
  const roomy = useRoomy();
  const forManagers = hasRole(useMe(), "manager") ? {} : { href: null };
  return (
    <Tabs
      screenLayout={hideWhileCovered}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLOURS.accent,
        tabBarInactiveTintColor: COLOURS.muted,
        tabBarStyle: { ...SURFACE, height: 64 + insets.bottom, paddingTop: 4 },
        tabBarLabelStyle: { fontSize: 12, fontWeight: "500" },
        // Five labels fill a phone's width as it is.
        tabBarAllowFontScaling: false,
        ...(roomy && SIDE_RAIL),
      }}
    >
      <Tabs.Screen name="index" options={tab("Home", "home-outline")} />
      <Tabs.Screen name="logs" options={tab("Logs", "thermometer-outline")} />
      <Tabs.Screen name="actions" options={tab("Actions", "checkmark-done-outline")} />
      <Tabs.Screen
        name="reports"
        options={{ ...tab("Reports", "stats-chart-outline"), ...forManagers }}
      />
      <Tabs.Screen
        name="coach"
        options={{ ...tab("Coach", "chatbubbles-outline"), ...forManagers }}
      />
    </Tabs>
  );
}
