import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Button } from "./Button";
import { Text } from "./Text";
import { COLOURS } from "./theme";

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** A quieter way on, under the action. */
  alternative?: { label: string; onPress: () => void };
};

export function EmptyState({ icon: Icon, title, message, action, alternative }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-gray-100">
        <Icon size={30} color={COLOURS.muted} />
      </View>
      <Text role="heading" aria-level={2} className="text-center text-xl font-bold text-gray-900">
        {title}
      </Text>
      <Text className="max-w-sm text-center text-base text-gray-600">{message}</Text>
      {action && <Button className="mt-4 min-w-48" {...action} />}
      {alternative && <Button variant="link" {...alternative} />}
    </View>
  );
}
