import { Text } from "./Text";

type FieldLabelProps = { children: string };

export function FieldLabel({ children }: FieldLabelProps) {
  return <Text className="text-sm font-medium text-gray-600">{children}</Text>;
}
