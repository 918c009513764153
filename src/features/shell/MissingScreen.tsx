import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";

export function MissingScreen() {
  return (
    <PushedScreen title="Linewalk">
      <Unavailable error={NOT_FOUND} />
    </PushedScreen>
  );
}
