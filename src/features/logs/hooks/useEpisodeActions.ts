import { actionIdsOf, latestFlag, type Episode } from "@/domain/episodes";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { datedWithin } from "@/services/dayFilters";
import { useActionsStore, useFoldedActions } from "@/stores/useActionsStore";
import { ofFlags, useFlagActionsStore } from "@/stores/useFlagActionsStore";

const MOST_ACTIONS = 1000;

/** An episode's actions in the order of its flags, and how many more are not at hand. */
export function useEpisodeActions(episode: Episode) {
  const { orgId, storeId, date: from } = episode.flags[0];
  const days = { orgId, storeIds: [storeId], from, to: latestFlag(episode).date };
  const live = useLiveRecords({ ...ofFlags(datedWithin("actions", days)), limit: MOST_ACTIONS });
  const recent = useFlagActionsStore((mirror) => mirror.records);
  const unresolved = useActionsStore((mirror) => mirror.records);
  const atHand = useFoldedActions([...recent, ...unresolved, ...(live.records ?? [])]);
  const ids = episode.flags.flatMap(actionIdsOf);
  const actions = ids.flatMap((id) => atHand.find((action) => action.id === id) ?? []);
  return { actions, lacking: ids.length - actions.length };
}
