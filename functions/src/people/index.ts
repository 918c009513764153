import { difference } from "es-toolkit/array";
import {
  changeAccess,
  deleteRemovedPerson,
  onlyNarrows,
  removeAccess,
  requestDeletion,
  restoreAccess,
} from "@/domain/access";
import { AppError } from "@/domain/errors";
import { requirePlan } from "../plans/requirePlan";
import { getAllInOrg } from "../platform/database";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { changeMember } from "./changeMember";
import { closeAccount, disableSignIn } from "./closeAccount";
import { deletionMarks, erasePeople } from "./erasure";

export const people: Subject = {
  operations: [
    operation(changeAccess, ({ userId, ...access }, { me, now }) =>
      changeMember(me.orgId, userId, async (person, transaction) => {
        const gained = difference(access.storeIds, person.storeIds);
        await getAllInOrg("stores", me.orgId, gained, transaction);
        if (!onlyNarrows(person, access)) await requirePlan(me.orgId, "write", now, transaction);
        return access;
      }),
    ),
    operation(removeAccess, ({ userId }, { me }) =>
      changeMember(me.orgId, userId, async () => ({ disabled: true })),
    ),
    operation(restoreAccess, ({ userId }, { me, now }) =>
      changeMember(me.orgId, userId, async (_person, transaction) => {
        await requirePlan(me.orgId, "write", now, transaction);
        return { disabled: false };
      }),
    ),
    operation(deleteRemovedPerson, async ({ userId }, { me, now }) => {
      await changeMember(me.orgId, userId, async (person) => {
        if (!person.disabled) throw new AppError("conflict");
        return deletionMarks(now);
      });
      await disableSignIn(userId);
      return null;
    }),
    operation(requestDeletion, async (request, { me, now }) => {
      await closeAccount(me, request, now);
      return null;
    }),
  ],
  jobs: [erasePeople],
};
