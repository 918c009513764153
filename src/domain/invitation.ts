import * as z from "zod/mini";
import { idField, instantField, orgRecord } from "./fields";
import { ROLES } from "./people";

export const invitationSchema = z.object({
  ...orgRecord,
  email: z.string(),
  role: z.enum(ROLES),
  storeIds: z.array(idField),
  status: z.enum(["pending", "accepted", "revoked"]),
  invitedBy: idField,
  expiresAt: instantField,
});
export type Invitation = z.infer<typeof invitationSchema>;
