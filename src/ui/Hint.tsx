import type { ReactNode } from "react";
import { Text } from "./Text";

type HintProps = { children: ReactNode };

/** A quiet line of explanation. */
export function Hint({ children }: HintProps) {
  return <Text className="text-sm text-gray-600">{children}</Text>;
}
