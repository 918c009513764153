import { addStore } from "@/domain/store";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { storeChanges } from "./changeStores";
import { createStore } from "./createStore";
import { finishStoreMoves } from "./moveStores";

export const stores: Subject = {
  operations: [
    operation(addStore, async (details, { me, now }) => ({
      storeId: (await createStore(me.orgId, details, now)).id,
    })),
    ...storeChanges,
  ],
  jobs: [finishStoreMoves],
};
