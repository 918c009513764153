import { isEqual } from "es-toolkit/predicate";
import { useState } from "react";

/** For what a form is about, so that losing sight of it does not take away what was typed. */
export function useOnceFound<Found extends object>(found: Found | null | undefined) {
  const [latest, setLatest] = useState(found);
  if (found && !isEqual(found, latest)) setLatest(found);
  return found ?? latest;
}
