import { router } from "expo-router";
import { percentText } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import type { ScoredInspection } from "@/stores/useInspectionsStore";
import { GradeBadge } from "@/ui/GradeBadge";
import { ListCard } from "@/ui/ListCard";

type InspectionCardProps = { inspection: ScoredInspection };

export function InspectionCard({ inspection }: InspectionCardProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(inspection.storeId);
  return (
    <ListCard
      leading={<GradeBadge grade={inspection.grade} />}
      title={`${percentText(inspection.scorePct)}${inspection.criticalFail ? " · Critical fail" : ""}`}
      detail={`${momentText(inspection.submittedAt)} · ${nameOf(inspection.inspectorId)}`}
      onPress={() => router.push(`/inspections/${inspection.id}`)}
    />
  );
}
