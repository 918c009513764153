import { Text } from "react-native";

type FieldErrorProps = { message: string | null | undefined };

export function FieldError({ message }: FieldErrorProps) {
  if (!message) return null;
  return (
    <Text role="alert" className="text-sm font-medium text-red-700">
      {message}
    </Text>
  );
}
