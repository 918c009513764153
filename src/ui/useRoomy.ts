import { useWindowDimensions } from "react-native";

/** Whether the window is a tablet's or a desk's. A phone on its side is wide, but too short. */
export function useRoomy(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 768 && height >= 540;
}
