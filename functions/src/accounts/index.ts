import { createOrganisation, restoreClaims } from "@/domain/account";
import { AppError } from "@/domain/errors";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { writeClaims } from "./claims";
import { foundOrganisation } from "./foundOrganisation";

export const accounts: Subject = {
  operations: [
    operation(createOrganisation, async (founding, { account, now }) => {
      const { orgId } = await foundOrganisation(account, founding, now);
      return { orgId };
    }),
    operation(restoreClaims, async (_input, { me }) => {
      if (!me) throw new AppError("not-found");
      await writeClaims(me);
      return null;
    }),
  ],
};
