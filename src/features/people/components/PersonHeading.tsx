import { View } from "react-native";
import type { User } from "@/domain/people";
import { Hint } from "@/ui/Hint";
import { Text } from "@/ui/Text";

type PersonHeadingProps = { person: User };

export function PersonHeading({ person }: PersonHeadingProps) {
  return (
    <View>
      <Text role="heading" aria-level={2} className="text-2xl font-bold text-gray-900">
        {person.displayName}
      </Text>
      <Hint>{person.email}</Hint>
    </View>
  );
}
