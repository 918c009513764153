import type { ReactNode } from "react";
import { RESULT_NAMES, RESULT_TONES } from "@/domain/scoring";
import { CATEGORY_NAMES } from "@/domain/template";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import type { AnswerRow } from "../hooks/useInspectionResult";

type AnswerCardProps = { row: AnswerRow; children?: ReactNode };

export function AnswerCard({ row: { item, answer }, children }: AnswerCardProps) {
  return (
    <ListCard
      title={item.text}
      detail={`${CATEGORY_NAMES[item.category].full}${item.critical ? " · Critical" : ""}`}
      tone={answer.result === "fail" ? "bad" : "neutral"}
      trailing={<Pill label={RESULT_NAMES[answer.result]} tone={RESULT_TONES[answer.result]} />}
    >
      {answer.note !== null && <Hint>{`“${answer.note}”`}</Hint>}
      <PhotoStrip
        storeId={answer.storeId}
        ownerType="answer"
        ownerId={answer.id}
        inspectionId={answer.inspectionId}
        label={item.text}
        expected={answer.result === "fail" && answer.note === null}
      />
      {children}
    </ListCard>
  );
}
