import {
  addTemplateItem,
  editTemplateItem,
  reorderTemplate,
  withItemAdded,
  withItemEdited,
  withOrder,
} from "@/domain/templateEditing";
import { derivedId } from "../platform/database";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { saveTemplate } from "./saveTemplate";

export const templates: Subject = {
  operations: [
    operation(addTemplateItem, ({ requestId, ...details }, { me, now }) => {
      const item = { ...details, id: derivedId(me.orgId, requestId) };
      return saveTemplate(me.orgId, (items) => withItemAdded(items, item), now);
    }),
    operation(editTemplateItem, ({ itemId, ...edit }, { me, now }) =>
      saveTemplate(me.orgId, (items) => withItemEdited(items, itemId, edit), now),
    ),
    operation(reorderTemplate, ({ category, ...edit }, { me, now }) =>
      saveTemplate(me.orgId, (items) => withOrder(items, category, edit), now),
    ),
  ],
};
