import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { AwaitingScreen } from "./AwaitingScreen";

export function MissingScreen() {
  return <AwaitingScreen title="Linewalk" error={NOT_FOUND} />;
}
