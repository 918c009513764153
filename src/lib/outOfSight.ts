import { AppState } from "react-native";

/** Android may take the screens down while the app is behind another, though nobody left them. */
export const isOutOfSight = () => AppState.currentState === "background";
