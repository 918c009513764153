import { useAnnouncement } from "./announce";
import { Text } from "./Text";

type FieldErrorProps = { message: string | null | undefined };

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" className="text-sm font-medium text-red-700">
      {message}
    </Text>
  );
}
