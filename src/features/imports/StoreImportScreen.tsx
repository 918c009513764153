import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { dateText } from "@/domain/calendar";
import { EQUIPMENT_PRESETS, PRESET_IDS, type PresetId } from "@/domain/equipment";
import { AppError, errorMessage } from "@/domain/errors";
import { planStores, STORE_SHAPE, storesTable } from "@/domain/imports/storeImport";
import { counted } from "@/domain/wording";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { PresetChecks } from "@/features/stores/components/PresetChecks";
import { useAllStores } from "@/features/stores/hooks/useAllStores";
import { announceFailure } from "@/hooks/announceFailure";
import { deviceZone } from "@/lib/deviceLocale";
import { useOrganisation } from "@/stores/chain";
import { useStoreListStore } from "@/stores/chainMirrors";
import { readStores, sendStores } from "@/stores/importing";
import { usePlanRefusal } from "@/stores/plan";
import { DateTimeField } from "@/ui/DateTimeField";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { TimezoneField } from "@/ui/TimezoneField";
import { Foldout } from "./components/Foldout";
import { ImportFlow } from "./components/ImportFlow";
import { withOutcome } from "./components/OutcomeList";
import type { ImportWords } from "./components/SourceForm";
import { useImportSource } from "./hooks/useImportSource";

const WORDS: ImportWords = {
  title: "Import stores",
  noun: "store",
  advice:
    "Each row needs a store's name and its code or number, and can have a timezone. Other columns are ignored.",
  example: "Store number, Store name\n0142, Elm Street",
};

function StoreImport() {
  const source = useImportSource(STORE_SHAPE);
  const known = useAllStores();
  const live = useStoreListStore((mirror) => mirror.live);
  const whole = useStoreListStore((mirror) => mirror.whole);
  const mainZone = useOrganisation()?.timezone ?? deviceZone();
  const { control } = useForm({ values: { timezone: mainZone } });
  const timezone = useWatch({ control, name: "timezone" });
  const [presets, setPresets] = useState<PresetId[]>([...PRESET_IDS]);
  const [startDate, setStartDate] = useState("");

  const stores = known ?? [];
  const plan = planStores(source.reading, stores, timezone);
  const added = withOutcome(plan.entries, "added").length;
  const activeStores = stores.filter(({ archived }) => !archived).length + added;
  const refusal = usePlanRefusal(added > 0 ? { activeStores } : "write");

  // The server sees one call at a time, so it would refuse only after saving the first ones.
  async function fitsPlan() {
    if (refusal) announceFailure(new AppError(refusal), false);
    return !refusal;
  }
  const save = (onProgress: (saved: number) => void) =>
    useStoreListStore.pausedFor(() =>
      sendStores({ rows: plan.toSave, presets, ...(startDate && { startDate }) }, onProgress),
    );

  const equipment = presets.map((id) => EQUIPMENT_PRESETS[id].name).join(", ") || "No equipment";
  const start = startDate ? dateText(startDate, "MMM D, YYYY") : "today";
  const excess =
    refusal === "plan-lapsed" ? "" : `This would make ${counted(activeStores, "active store")}. `;
  return (
    <ImportFlow
      words={WORDS}
      source={source}
      awaiting={!(known && (whole || live)) && <AwaitingScreen title={WORDS.title} />}
      exported={async () => storesTable(await readStores())}
      plan={plan}
      hindrance={live ? null : errorMessage("offline")}
      confirm={fitsPlan}
      save={save}
    >
      <Notice tone="warn" message={refusal && excess + errorMessage(refusal)} />
      {added > 0 && source.table.columns.timezone.length === 0 && (
        <TimezoneField label="Timezone for new stores" control={control} name="timezone" />
      )}
      {added > 0 && (
        <Foldout title="Equipment and start date" summary={`${equipment} · Starting ${start}`}>
          <PresetChecks value={presets} onChange={setPresets} />
          <DateTimeField label="Start date" mode="date" value={startDate} onChange={setStartDate} />
          <Hint>These are for new stores only. Nothing is due before the start date.</Hint>
        </Foldout>
      )}
    </ImportFlow>
  );
}

export const StoreImportScreen = adminOnly(StoreImport);
