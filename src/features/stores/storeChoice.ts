import type { Store } from "@/domain/store";
import type { Choice } from "@/ui/PickerSheet";

export function storeChoice({ id, name, code, archived }: Store): Choice {
  return { id, label: name, detail: archived ? `${code} · Archived` : code };
}
