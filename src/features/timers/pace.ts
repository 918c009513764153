import type { Tone } from "@/ui/theme";

export function paceOf(overTarget: boolean): { label: string; tone: Tone } {
  return overTarget ? { label: "Over target", tone: "bad" } : { label: "On target", tone: "good" };
}
