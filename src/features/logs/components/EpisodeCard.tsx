import { router } from "expo-router";
import type { Episode } from "@/domain/episodes";
import { exposureOf, recentEpisodes } from "@/domain/exposure";
import type { OpenDays } from "@/domain/rounds";
import type { Store } from "@/domain/store";
import type { StandingReading } from "@/domain/tempLog";
import { counted } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNow } from "@/stores/useDeviceStore";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { Section } from "@/ui/Section";
import type { Badge } from "../dutyBadge";
import { useEpisode } from "../hooks/useEpisode";
import { ExposureClock } from "./ExposureClock";

export function episodeBadge({ end }: Episode): Badge {
  if (!end) return { label: "Out of range", tone: "bad" };
  if (end.readingC === null) return { label: "Out of use", tone: "neutral" };
  return { label: "Back in range", tone: "good" };
}

type FlagProps = { store: Store; flag: StandingReading };

/** Opens the whole episode that a flag belongs to. */
export function EpisodeCard({ store, flag }: FlagProps) {
  const { episode } = useEpisode(store, flag);
  const { momentText } = useStoreClock(store.id);
  if (!episode) return null;
  return (
    <ListCard
      title={`Episode of ${counted(episode.flags.length, "flag")}`}
      detail={`${flag.equipmentName} · ${momentText(episode.flags[0].takenAt)}`}
      trailing={<Pill {...episodeBadge(episode)} />}
      onPress={() => router.navigate(`/readings/${flag.id}/episode`)}
    />
  );
}

/** A saved flag's clock: it runs on while the episode is open, then shows what it read at the flag. */
export function SavedExposure({ store, flag }: FlagProps) {
  const now = useNow();
  const { episode, running } = useEpisode(store, flag);
  if (!episode) return null;
  return (
    <ExposureClock exposure={exposureOf(episode, running ? now : flag.takenAt)} running={running} />
  );
}

type RecentEpisodesProps = { store: Store; days: OpenDays };

export function RecentEpisodes({ store, days }: RecentEpisodesProps) {
  const episodes = recentEpisodes(days).reverse();
  if (episodes.length === 0) return null;
  return (
    <Section title="Episodes">
      {episodes.map(({ id, flags }) => (
        <EpisodeCard key={id} store={store} flag={flags[0]} />
      ))}
    </Section>
  );
}
