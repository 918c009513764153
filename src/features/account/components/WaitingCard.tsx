import type { AppError } from "@/domain/errors";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Unavailable } from "@/ui/Unavailable";
import { EntryCard } from "./EntryCard";

type WaitingCardProps = {
  title: string;
  /** Null while the server has yet to answer. */
  error: AppError | null;
  onRetry: () => void;
  exit: { label: string; onPress: () => void };
};

export function WaitingCard({ title, error, onRetry, exit }: WaitingCardProps) {
  return (
    <EntryCard title={title}>
      <Notice message={error?.message} />
      {error ? <Button label="Try again" onPress={onRetry} /> : <Unavailable error={null} />}
      <Button variant="link" {...exit} />
    </EntryCard>
  );
}
