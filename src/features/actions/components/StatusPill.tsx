import type { ActionStatus, Hold } from "@/domain/action";
import { Pill } from "@/ui/Pill";
import type { Tone } from "@/ui/theme";

const PILLS: Record<ActionStatus, { label: string; tone: Tone }> = {
  open: { label: "Open", tone: "warn" },
  acknowledged: { label: "Acknowledged", tone: "info" },
  done: { label: "Done", tone: "good" },
  verified: { label: "Verified", tone: "good" },
};

export const HOLD_PILLS: Record<Hold["verdict"], { label: string; tone: Tone }> = {
  held: { label: "Held", tone: "good" },
  cameBack: { label: "Came back", tone: "bad" },
};

type StatusPillProps = { status: ActionStatus };

export function StatusPill({ status }: StatusPillProps) {
  return <Pill {...PILLS[status]} />;
}
