import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandMark } from "@/ui/BrandMark";
import { Text } from "@/ui/Text";

type EntryCardProps = { title: string; subtitle?: string; children: ReactNode };

/** The frame of every screen that comes before Home. */
export function EntryCard({ title, subtitle, children }: EntryCardProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-slate-100">
      <StatusBar style="dark" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center p-2 xs:p-4"
      >
        <View
          role="main"
          className="w-full max-w-md gap-4 rounded-2xl border border-slate-200 bg-white p-3 xs:p-6"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <BrandMark />
          <View className="gap-1">
            <Text role="heading" className="text-2xl font-bold text-gray-900">
              {title}
            </Text>
            {subtitle ? <Text className="text-base text-gray-600">{subtitle}</Text> : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
