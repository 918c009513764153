import { compact } from "es-toolkit/array";
import FlagOff from "lucide-react-native/icons/flag-off";
import { router } from "expo-router";
import { View } from "react-native";
import { recheckDueAt, type Episode } from "@/domain/episodes";
import { exposureOf, exposureText, outcomeText } from "@/domain/exposure";
import type { Store } from "@/domain/store";
import type { StandingReading } from "@/domain/tempLog";
import { counted } from "@/domain/wording";
import { ActionCard } from "@/features/actions/components/ActionCard";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useActiveEquipment } from "@/stores/chain";
import { usePlanRefusal } from "@/stores/plan";
import { useNow } from "@/stores/useDeviceStore";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import { episodeBadge } from "./components/EpisodeCard";
import { EpisodeSteps } from "./components/EpisodeSteps";
import { FourHourWarning } from "./components/ExposureClock";
import { ReadingCard } from "./components/ReadingCard";
import { useEpisode } from "./hooks/useEpisode";
import { useEpisodeActions } from "./hooks/useEpisodeActions";
import { useRouteReading } from "./hooks/useRouteReading";

const TITLE = "Episode";

type EpisodeStoryProps = { store: Store; episode: Episode; running: boolean };

function EpisodeStory({ store, episode, running }: EpisodeStoryProps) {
  const { before, flags, end } = episode;
  const { equipmentId, equipmentName, takenAt } = flags[0];
  const now = useNow();
  const { momentText } = useStoreClock(store.id);
  const { actions, lacking } = useEpisodeActions(episode);
  const writable = usePlanRefusal("write") === null;
  const inService = useActiveEquipment(store.id).some(({ id }) => id === equipmentId);
  const exposure = exposureOf(episode, end?.takenAt ?? (running ? now : takenAt));
  const recheckAt = running && writable && inService ? recheckDueAt(episode) : null;
  const badge = episodeBadge(episode);

  return (
    <PushedScreen
      title={TITLE}
      footer={
        recheckAt !== null && (
          <Button label="Recheck now" onPress={() => router.navigate(`/reading/${equipmentId}`)} />
        )
      }
    >
      <View className={`gap-2 rounded-xl p-4 ${TONES[end ? "neutral" : "bad"].card}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text className="shrink text-2xl font-bold text-gray-900">{equipmentName}</Text>
          <Pill {...badge} />
        </View>
        <Hint>{`${counted(flags.length, "flag")} · ${store.name} · ${momentText(takenAt)}`}</Hint>
        <Text className="text-base text-gray-900">
          {outcomeText(episode) ?? exposureText(exposure, running ? "ago" : "earlier")}
        </Text>
        {end && !before && <Hint>No earlier good reading is known.</Hint>}
        {exposure.overLimit && <FourHourWarning running={running} />}
        {recheckAt !== null && <Hint>{`Recheck due: ${momentText(recheckAt)}`}</Hint>}
      </View>
      <Section title="Actions">
        {actions.map((action) => (
          <ActionCard key={action.id} action={action} inStore />
        ))}
        {lacking > 0 && <Hint>{`${counted(lacking, "action")} not loaded yet.`}</Hint>}
        {writable && <EpisodeSteps store={store} actions={actions} />}
      </Section>
      <Section title="Readings">
        {compact([...flags, end]).map((reading) => (
          <ReadingCard key={reading.id} log={reading} />
        ))}
      </Section>
      {before && (
        <Section title="Before it">
          <ReadingCard log={before} />
        </Section>
      )}
    </PushedScreen>
  );
}

type ReadingEpisodeProps = { store: Store; reading: StandingReading };

function ReadingEpisode({ store, reading }: ReadingEpisodeProps) {
  const { episode, running, error } = useEpisode(store, reading);
  if (episode) return <EpisodeStory store={store} episode={episode} running={running} />;
  if (reading.outOfRange) return <AwaitingScreen title={TITLE} error={error} />;
  return (
    <PushedScreen title={TITLE}>
      <ReadingCard log={reading} />
      <EmptyState
        icon={FlagOff}
        title="No episode"
        message="As it stands, this reading is not a flag. Open it to see any action that it raised."
      />
    </PushedScreen>
  );
}

export function EpisodeScreen() {
  const { store, reading, error } = useRouteReading();
  if (!store || !reading) return <AwaitingScreen title={TITLE} error={error} />;
  return <ReadingEpisode store={store} reading={reading} />;
}
