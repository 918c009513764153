import { create } from "zustand";
import { watchForeground } from "@/lib/appForeground";
import { watchConnection } from "@/lib/deviceConnection";

const TICK = 15_000;

interface DeviceState {
  /** A hint, never a reason not to try. */
  online: boolean;
  /** The time, coarse enough for due times and cheap enough to render from. */
  now: number;
}

export const useDeviceStore = create<DeviceState>(() => ({ online: true, now: Date.now() }));

export function useNow(): number {
  return useDeviceStore((device) => device.now);
}

export function useOnline(): boolean {
  return useDeviceStore((device) => device.online);
}

/** Call when new records arrive, so that none of them seems to lie in the future. */
export function refreshNow(): void {
  useDeviceStore.setState({ now: Date.now() });
}

/** Calls back each time the connection returns. */
export function watchReconnection(onReturn: () => void): () => void {
  return useDeviceStore.subscribe((device, before) => {
    if (device.online && !before.online) onReturn();
  });
}

export function watchDevice(): () => void {
  const timer = setInterval(refreshNow, TICK);
  const stops = [
    watchConnection((online) => useDeviceStore.setState({ online })),
    watchForeground(refreshNow),
  ];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
