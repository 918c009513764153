import { createContext, use, useEffect, type ReactNode } from "react";
import type { OperatorServices } from "@/services/operatorServices";
import { startSession } from "@/stores/session";

const ServicesContext = createContext<OperatorServices>({});

type ServicesProviderProps = { services: OperatorServices; children: ReactNode };

/** Holds what the entry handed in, and runs the session with it. */
export function ServicesProvider({ services, children }: ServicesProviderProps) {
  useEffect(() => startSession(services), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): OperatorServices {
  return use(ServicesContext);
}
