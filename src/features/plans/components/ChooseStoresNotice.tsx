import { router } from "expo-router";
import { LIMITS } from "@/domain/limits";
import { counted } from "@/domain/wording";
import { useStoreListStore } from "@/stores/chainMirrors";
import { Notice } from "@/ui/Notice";

export const chooseStores = () => router.navigate("/stores/keep");

export function ChooseStoresNotice() {
  const setAside = useStoreListStore(
    ({ records }) => records.filter((store) => store.awaitingChoice).length,
  );
  if (setAside === 0) return null;
  return (
    <Notice
      tone="warn"
      message={`Starter includes ${LIMITS.starterStores} stores, so ${counted(setAside, "store is", "stores are")} archived for now.`}
      action={{ label: "Choose stores", onPress: chooseStores }}
    />
  );
}
