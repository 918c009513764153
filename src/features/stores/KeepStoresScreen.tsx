import { sortBy, xor } from "es-toolkit/array";
import StoreIcon from "lucide-react-native/icons/store";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { LIMITS } from "@/domain/limits";
import type { Store } from "@/domain/store";
import { keepStores } from "@/domain/storeEditing";
import { counted } from "@/domain/wording";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { callServer } from "@/services/callServer";
import { useOrganisation } from "@/stores/chain";
import { useStoreListStore } from "@/stores/chainMirrors";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { CheckRow } from "@/ui/CheckRow";
import { EmptyState } from "@/ui/EmptyState";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { SearchField } from "@/ui/SearchField";
import { toast } from "@/ui/toast";
import { storesMatching, useAllStores } from "./hooks/useAllStores";

const TITLE = "Choose your stores";

const activeIds = (stores: Store[]) =>
  stores.filter((store) => !store.archived).map(({ id }) => id);

function KeepForm({ stores }: { stores: Store[] }) {
  const [search, setSearch] = useState("");
  const { control, submit, busy, error } = useSchemaForm(
    keepStores.input,
    { storeIds: activeIds(stores) },
    async (choice, leave) => {
      await callServer(keepStores, choice);
      toast(`${counted(choice.storeIds.length, "store")} kept active`);
      leave();
    },
    "guarded",
  );
  const { field, fieldState } = useController({ control, name: "storeIds" });
  const footer = (
    <>
      <Notice message={(fieldState.error ?? error)?.message} />
      <Button
        label={`Keep active · ${field.value.length} of ${LIMITS.starterStores}`}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <PushedScreen title={TITLE} scrolls={false} footer={footer}>
      <View className="gap-3 px-4 pt-4">
        <Hint>
          Starter keeps {LIMITS.starterStores} stores active. The rest are archived with all their
          records, and you can swap at any time.
        </Hint>
        <SearchField label="Search by name or code" value={search} onChange={setSearch} />
      </View>
      <CardList
        data={sortBy(storesMatching(stores, search), [({ archived }) => Number(archived)])}
        extraData={field.value}
        ListEmptyComponent={<Hint>No store matches that search.</Hint>}
        renderItem={({ item: { id, name, code } }) => (
          <CheckRow
            label={name}
            detail={code}
            checked={field.value.includes(id)}
            onPress={() => field.onChange(xor(field.value, [id]))}
          />
        )}
      />
    </PushedScreen>
  );
}

function KeepStores() {
  const org = useOrganisation();
  const stores = useAllStores();
  const whole = useStoreListStore((mirror) => mirror.whole || mirror.live);
  if (org && org.plan !== "starter") {
    return (
      <PushedScreen title={TITLE}>
        <EmptyState
          icon={StoreIcon}
          title="Nothing to choose"
          message="Only Starter limits how many stores are active."
        />
      </PushedScreen>
    );
  }
  if (!org || !stores || !whole) return <AwaitingScreen title={TITLE} />;
  // Just after a move to Starter, the plan can arrive before the stores that it set aside.
  const overLimit = activeIds(stores).length > LIMITS.starterStores;
  return <KeepForm key={String(overLimit)} stores={stores} />;
}

export const KeepStoresScreen = adminOnly(KeepStores);
