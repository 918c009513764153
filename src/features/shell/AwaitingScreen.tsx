import type { AppError } from "@/domain/errors";
import { useWaitingError } from "@/hooks/useWaitingError";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";

type AwaitingScreenProps = { title: string; error?: AppError | null };

/** Stands for a screen until what it shows has arrived. */
export function AwaitingScreen({ title, error }: AwaitingScreenProps) {
  const waitingError = useWaitingError(true);
  return (
    <PushedScreen title={title}>
      <Unavailable error={error ?? waitingError} />
    </PushedScreen>
  );
}
