import type { AppError } from "@/domain/errors";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";

type AwaitingProps = { title: string; error: AppError | null };

/** A screen whose record is not at hand. */
export function Awaiting({ title, error }: AwaitingProps) {
  return (
    <PushedScreen title={title}>
      <Unavailable error={error} />
    </PushedScreen>
  );
}
