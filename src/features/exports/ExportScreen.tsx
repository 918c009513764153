import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { LIMITS } from "@/domain/limits";
import { pastDateProblem } from "@/domain/replay";
import { latestToday } from "@/domain/reportFilter";
import { grouped } from "@/domain/wording";
import { StoresField } from "@/features/stores/components/StoresField";
import { useAllStores } from "@/features/stores/hooks/useAllStores";
import { useNow } from "@/stores/useDeviceStore";
import { DateTimeField } from "@/ui/DateTimeField";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { RecordsExport } from "./components/RecordsExport";

export function ExportScreen() {
  const address = useLocalSearchParams<{ store?: string; date?: string }>();
  const now = useNow();
  const stores = useAllStores() ?? [];
  const today = latestToday(stores, now);
  const [storeIds, setStoreIds] = useState(address.store ? [address.store] : []);
  const [from, setFrom] = useState(address.date ?? today);
  const [to, setTo] = useState(from);

  const picked = new Set(storeIds);
  const chosen = stores.filter(({ id }) => picked.has(id));
  const fromProblem = pastDateProblem(from, today);
  const toProblem =
    pastDateProblem(to, today) ??
    (!fromProblem && to < from ? "This is before the first day." : null);
  return (
    <PushedScreen title="Export records">
      <StoresField
        label="Stores"
        among={stores}
        whenEmpty="Choose stores"
        value={storeIds}
        onChange={setStoreIds}
      />
      <DateTimeField
        mode="date"
        label="First day"
        value={from}
        onChange={setFrom}
        max={today}
        error={fromProblem}
      />
      <DateTimeField
        mode="date"
        label="Last day"
        value={to}
        onChange={setTo}
        max={today}
        error={toProblem}
      />
      {chosen.length > 0 && !fromProblem && !toProblem && (
        <RecordsExport stores={chosen} from={from} to={to} />
      )}
      <Hint>{`Days and times are each store’s own. A file holds up to ${grouped(LIMITS.exportRecords)} records, and only those that have synced.`}</Hint>
    </PushedScreen>
  );
}
