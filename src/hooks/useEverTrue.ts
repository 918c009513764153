import { useState } from "react";

/** Whether this has been true at any time since the screen opened. */
export function useEverTrue(value: boolean): boolean {
  const [was, setWas] = useState(value);
  if (value && !was) setWas(true);
  return value || was;
}
