import { create } from "zustand";
import type { ShiftPart } from "./shiftPart";
import { unsentWork } from "./unsentWork";
import { onDeparture, useOutboxStore } from "./useOutboxStore";
import { usePhotosStore } from "./usePhotosStore";

/**
 * The work that the server has acknowledged since nothing was last waiting. Some of it may still be
 * unsent in part: a photo's full image, or a draft's later answers.
 */
export const useSentStore = create<{ ids: ReadonlySet<string> }>(() => ({ ids: new Set() }));

const forget = () => useSentStore.setState(useSentStore.getInitialState());

function forgetOnceDone() {
  const mayBeDone =
    useSentStore.getState().ids.size > 0 &&
    useOutboxStore.getState().units.every(({ failure }) => failure);
  if (mayBeDone && unsentWork().waiting.length === 0) forget();
}

let stops: (() => void)[] = [];

export const sentPart: ShiftPart = {
  async open() {
    stops = [
      onDeparture(async (units, how) => {
        if (how !== "delivered") return;
        const delivered = units.map(({ id }) => id);
        useSentStore.setState(({ ids }) => ({ ids: new Set([...ids, ...delivered]) }));
      }),
      useOutboxStore.subscribe(forgetOnceDone),
      usePhotosStore.subscribe(forgetOnceDone),
    ];
  },
  close() {
    stops.forEach((stop) => stop());
    forget();
  },
};
