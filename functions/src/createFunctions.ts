import { apiFunction } from "./platform/api";
import { jobFunctions } from "./platform/job";
import type { ServerServices } from "./platform/serverServices";
import { triggerFunctions } from "./platform/trigger";
import { JOBS, OPERATIONS, REACTIONS } from "./subjects";

export function createFunctions(services: ServerServices) {
  return {
    api: apiFunction(OPERATIONS, services),
    ...Object.fromEntries(triggerFunctions(REACTIONS, services)),
    ...Object.fromEntries(jobFunctions(JOBS, services)),
  };
}
