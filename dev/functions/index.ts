import { appendFileSync } from "node:fs";
import { initializeApp } from "firebase-admin/app";
import { setLogFunction } from "firebase-admin/firestore";
import { onRequest } from "firebase-functions/https";
import { createFunctions } from "../../functions/src/createFunctions";
import { JOBS } from "../../functions/src/subjects";
import { devServices } from "./devServices";

initializeApp();

const trafficFile = process.env.LINEWALK_TRAFFIC_FILE;
if (trafficFile)
  setLogFunction((line) => appendFileSync(trafficFile, `${process.env.FUNCTION_TARGET} ${line}\n`));

const services = devServices(
  process.env.LINEWALK_APP_URL ?? "",
  process.env.LINEWALK_MAIL_FOLDER ?? "",
);

/** The emulator never fires a schedule, so the dev runner and the tests run the jobs through this. */
const runJobs = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  const { names, now = Date.now() } = request.body as { names?: string[]; now?: number };
  for (const job of JOBS) if (!names || names.includes(job.name)) await job.run(now, services);
  response.json({ checkout: process.env.LINEWALK_CHECKOUT });
});

module.exports = { ...createFunctions(services), runJobs };
