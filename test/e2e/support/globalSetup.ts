import { ensureTestEmulators } from "../../../dev/runner/emulators";
import { buildDevWeb, DEV_WEB_BUILD, serveWeb } from "../../../dev/runner/expo";
import { TEST_PORTS } from "../../../dev/runner/settings";

export default async function globalSetup() {
  const [stopEmulators] = await Promise.all([
    ensureTestEmulators(),
    process.env.REUSE_WEB_BUILD || buildDevWeb(),
  ]);
  const stopServing = await serveWeb(DEV_WEB_BUILD, TEST_PORTS.web);
  return async () => {
    stopServing();
    await stopEmulators();
  };
}
