import { configureGlobal } from "fast-check";

configureGlobal({ seed: 20270108, numRuns: 300 });
