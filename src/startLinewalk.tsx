import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { SetupProblem } from "@/features/shell/SetupProblem";
import { attachBackend } from "@/lib/backend";
import type { FirebaseClient } from "@/lib/firebaseClient";
import { keepAppOffline } from "@/lib/offlineCopy";
import { ServicesProvider } from "@/providers/ServicesProvider";
import type { OperatorServices } from "@/services/operatorServices";
import "../global.css";

const routes = require.context("../app", true, /\.tsx$/);

/** Starts the app. Each entry hands in its own Firebase and its own services. */
export function startLinewalk(connect: () => FirebaseClient, services: OperatorServices): void {
  try {
    attachBackend(connect());
  } catch (problem) {
    return registerRootComponent(() => <SetupProblem message={(problem as Error).message} />);
  }
  void preventAutoHideAsync();
  keepAppOffline();
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  ));
}
