/** What each kind of function is deployed with. The server benchmark measures against these. */
export const CAPACITY = {
  api: { memory: "2GiB", timeoutSeconds: 120 },
  trigger: { memory: "512MiB", timeoutSeconds: 300, concurrency: 20 },
  job: { memory: "1GiB", timeoutSeconds: 540, maxInstances: 1, concurrency: 1 },
} as const;
