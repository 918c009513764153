import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { BINDER_DAYS } from "@/domain/binder/binder";
import type { NameOf } from "@/domain/binder/binderText";
import { addDays } from "@/domain/calendar";
import { binderPage } from "@/domain/print/binderPage";
import { LONGEST_RANGE } from "@/domain/reportFilter";
import type { DateRange } from "@/domain/reports/period";
import type { Store } from "@/domain/store";
import { ExportButton } from "@/features/exports/components/ExportButton";
import { RangeSheet } from "@/features/reports/components/RangeSheet";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useRouteStore } from "@/hooks/useRouteStore";
import { useStoreClock } from "@/hooks/useStoreClock";
import { printer } from "@/lib/printer";
import { useNames, useOrganisation } from "@/stores/chain";
import { useOnline } from "@/stores/useDeviceStore";
import { withEveryName } from "@/stores/useOtherPeopleStore";
import { Chip, ChipRow } from "@/ui/Chip";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { Text } from "@/ui/Text";
import { Unavailable } from "@/ui/Unavailable";
import { BinderList } from "./components/BinderList";
import { useBinder } from "./hooks/useBinder";

const TITLE = "Inspector’s binder";

type RangeBinderProps = { store: Store; range: DateRange; heading: ReactNode };

function RangeBinder({ store, range, heading }: RangeBinderProps) {
  const { binder, error } = useBinder(store, range);
  const online = useOnline();
  const nameOf = useNames();
  const organisationName = useOrganisation()?.name ?? "";
  if (!binder) {
    return (
      <PushedScreen title={TITLE}>
        {heading}
        <Unavailable error={error} />
      </PushedScreen>
    );
  }
  const page = (names: NameOf) =>
    binderPage({ binder, organisationName, nameOf: names }, Date.now());
  const canAsk = online && binder.coverage.source === "server";
  const print = async () =>
    printer.sharePdf(canAsk ? await withEveryName(store.orgId, page) : page(nameOf));
  return (
    <PushedScreen
      title={TITLE}
      scrolls={false}
      footer={<ExportButton label="Export as PDF" work={print} />}
    >
      <BinderList binder={binder} heading={heading} />
    </PushedScreen>
  );
}

function StoreBinder({ store }: { store: Store }) {
  const { today } = useStoreClock(store.id);
  const [chosen, setChosen] = useState<DateRange | null>(null);
  const [choosing, setChoosing] = useState(false);
  const range = chosen ?? { from: addDays(today, 1 - BINDER_DAYS), to: today };
  const heading = (
    <>
      <View>
        <Text className="text-2xl font-bold text-gray-900">{store.name}</Text>
        <Hint>{`Store ${store.code} · Food-safety record, in store time`}</Hint>
      </View>
      <ChipRow label="Period">
        <Chip
          label={`Last ${BINDER_DAYS} days`}
          selected={!chosen}
          onPress={() => setChosen(null)}
        />
        <Chip label="Other dates" selected={!!chosen} onPress={() => setChoosing(true)} />
      </ChipRow>
    </>
  );
  return (
    <>
      <RangeBinder
        key={`${range.from} ${range.to}`}
        store={store}
        range={range}
        heading={heading}
      />
      {choosing && (
        <RangeSheet
          range={range}
          today={today}
          hint={`Up to ${LONGEST_RANGE} days at a time. Days before the last ${BINDER_DAYS} need a connection.`}
          submitLabel="Show binder"
          onChoose={setChosen}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function BinderScreen() {
  const { store, error } = useRouteStore();
  return store ? <StoreBinder store={store} /> : <AwaitingScreen title={TITLE} error={error} />;
}
