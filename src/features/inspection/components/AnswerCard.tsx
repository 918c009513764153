import type { ReactNode } from "react";
import type { Result } from "@/domain/scoring";
import { CATEGORY_NAMES } from "@/domain/template";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import type { Tone } from "@/ui/theme";
import type { AnswerRow } from "../hooks/useInspectionResult";

const PILLS: Record<Result, { label: string; tone: Tone }> = {
  pass: { label: "Pass", tone: "good" },
  fail: { label: "Fail", tone: "bad" },
  na: { label: "N/A", tone: "neutral" },
};

type AnswerCardProps = { row: AnswerRow; children?: ReactNode };

export function AnswerCard({ row: { item, answer }, children }: AnswerCardProps) {
  return (
    <ListCard
      title={item.text}
      detail={`${CATEGORY_NAMES[item.category].full}${item.critical ? " · Critical" : ""}`}
      tone={answer.result === "fail" ? "bad" : "neutral"}
      trailing={<Pill {...PILLS[answer.result]} />}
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
