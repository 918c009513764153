import { buildDevWeb, DEV_WEB_BUILD, serveWeb } from "../../../dev/runner/expo";
import { TEST_PORTS } from "../../../dev/runner/settings";
import emulatorSetup from "../../support/emulatorSetup";

export default async function globalSetup() {
  const [stopEmulators] = await Promise.all([
    emulatorSetup(),
    process.env.REUSE_WEB_BUILD || buildDevWeb(),
  ]);
  const stopServing = await serveWeb(DEV_WEB_BUILD, TEST_PORTS.web);
  return async () => {
    stopServing();
    await stopEmulators();
  };
}
