import { importItems, withImported } from "@/domain/imports/itemImport";
import { importStores } from "@/domain/imports/storeImport";
import { records } from "../platform/database";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { saveStores } from "../stores/saveStores";
import { saveTemplate } from "../templates/saveTemplate";

const newItemId = () => records("templateItems").doc().id;

export const imports: Subject = {
  operations: [
    operation(importStores, (batch, { me, now }) => saveStores(me.orgId, batch, now)),
    operation(importItems, ({ rows, ...choices }, { me, now }) =>
      saveTemplate(me.orgId, (items) => withImported(items, rows, choices, newItemId).revised, now),
    ),
  ],
};
