import type { Store } from "@/domain/store";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";

type ArchivedStoreScreenProps = { title: string; store: Store };

/** In place of an empty form. One that was begun before the archiving can still be saved. */
export function ArchivedStoreScreen({ title, store }: ArchivedStoreScreenProps) {
  return (
    <PushedScreen title={title}>
      <Notice tone="warn" message={`${store.name} is archived. Ask an admin to restore it.`} />
    </PushedScreen>
  );
}
