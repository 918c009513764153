import { useShallow } from "zustand/react/shallow";
import { useOutboxStore } from "@/stores/useOutboxStore";

export function useUnsentCounts(): { waiting: number; failed: number } {
  return useOutboxStore(
    useShallow(({ units, unreadable }) => {
      const refused = units.filter((unit) => unit.failure).length;
      return { waiting: units.length - refused, failed: refused + unreadable };
    }),
  );
}
