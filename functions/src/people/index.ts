import { difference } from "es-toolkit/array";
import { getAuth } from "firebase-admin/auth";
import {
  changeAccess,
  deleteRemovedPerson,
  deleteUnusedAccount,
  onlyNarrows,
  removeAccess,
  requestDeletion,
  restoreAccess,
} from "@/domain/access";
import { AppError } from "@/domain/errors";
import { forgetAddress } from "../accounts/forgetAddress";
import { requirePlan } from "../plans/requirePlan";
import { getAllInOrg } from "../platform/database";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { changeMember } from "./changeMember";
import { closeAccount, disableSignIn } from "./closeAccount";
import { deletionMarks, erasePeople, unlessAlreadyErased } from "./erasure";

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
    operation(deleteUnusedAccount, async (_input, { account, me }) => {
      if (me) throw new AppError("conflict");
      // Anyone can sign up with any address, so only its proven owner erases its invitations.
      if (account.emailVerified) await forgetAddress(account.email);
      await getAuth().deleteUser(account.uid).catch(unlessAlreadyErased);
      return null;
    }),
  ],
  jobs: [erasePeople],
};
