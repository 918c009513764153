import type { AppError } from "@/domain/errors";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Unavailable } from "@/ui/Unavailable";
import { EntryCard } from "./EntryCard";

type WaitingCardProps = {
  titles: { waiting: string; failed: string };
  /** Null while the server has yet to answer. */
  error: AppError | null;
  onRetry: () => void;
  exit: { label: string; onPress: () => void };
};

export function WaitingCard({ titles, error, onRetry, exit }: WaitingCardProps) {
  return (
    <EntryCard title={error ? titles.failed : titles.waiting}>
      <Notice message={error?.message} />
      {error ? <Button label="Try again" onPress={onRetry} /> : <Unavailable error={null} />}
      <Button variant="link" {...exit} />
    </EntryCard>
  );
}
