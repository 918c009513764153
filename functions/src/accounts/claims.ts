import { getAuth } from "firebase-admin/auth";
import type { User } from "@/domain/people";

export function writeClaims({ id, orgId, role }: User): Promise<void> {
  return getAuth().setCustomUserClaims(id, { orgId, role });
}
