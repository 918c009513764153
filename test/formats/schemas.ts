import * as z from "zod/mini";
import { actionEventSchema, actionSchema } from "@/domain/action";
import {
  checklistLogSchema,
  checklistTemplateSchema,
  checklistTickSchema,
} from "@/domain/checklist";
import { coachNoteSchema } from "@/domain/coachNote";
import { equipmentSchema } from "@/domain/equipment";
import { FOOD_KINDS, foodLimitsSchema } from "@/domain/food/foodLimits";
import { FOOD_STATUS_NAMES } from "@/domain/food/foodLog";
import { inspectionAnswerSchema, inspectionSchema } from "@/domain/inspection";
import { invitationSchema } from "@/domain/invitation";
import { organisationSchema } from "@/domain/organisation";
import { ALERT_KINDS, userSchema } from "@/domain/people";
import { photoSchema } from "@/domain/photo";
import { storeSchema } from "@/domain/store";
import { templateItemSchema, templateVersionSchema } from "@/domain/template";
import { tempLogSchema } from "@/domain/tempLog";
import { timerSessionSchema, timerTargetSchema } from "@/domain/timing";

const [text, number] = [z.string(), z.number()];
const expiresAt = z.object({ timestamp: number });
const food = { storeId: text, date: text, food: text, kind: z.enum(FOOD_KINDS), limitC: number };
const cue = { orgId: text, kind: z.enum(ALERT_KINDS), refId: text, dueAt: number, expiresAt };

export const SCHEMAS = {
  organisations: organisationSchema,
  users: userSchema,
  invitations: invitationSchema,
  stores: storeSchema,
  equipment: equipmentSchema,
  templateItems: templateItemSchema,
  templateVersions: templateVersionSchema,
  timerTargets: timerTargetSchema,
  timerSessions: timerSessionSchema,
  checklistTemplates: checklistTemplateSchema,
  checklistTicks: checklistTickSchema,
  checklistLogs: checklistLogSchema,
  inspections: inspectionSchema,
  inspectionAnswers: inspectionAnswerSchema,
  tempLogs: tempLogSchema,
  actionEvents: actionEventSchema,
  actions: actionSchema,
  photos: photoSchema,
  coachNotes: coachNoteSchema,

  // The source gives the rest a type and no schema, so these name the fields that it reads.
  foodLimits: z.object({ history: z.array(foodLimitsSchema) }),
  foodReadings: z.object({ ...food, logId: text, at: number }),
  foodLogs: z.object({ ...food, status: z.enum(Object.keys(FOOD_STATUS_NAMES)) }),
  rollups: z.object({ storeId: text, month: text, days: text, revision: number }),
  rollupMarks: z.object({ storeId: z.nullable(text), date: text, reach: text, dueAt: number }),
  weeklyRuns: z.object({ monday: text, dueAt: number }),
  subscriptions: z.object({
    receipt: text,
    paidAt: number,
    paidUntil: number,
    checkAt: z.nullable(number),
  }),
  signInLinks: z.object({ email: text, invitationId: z.nullable(text), expiresAt }),
  rateLimits: z.object({ subjectKey: text, used: number, expiresAt }),
  alertCues: z.object(cue),
  alertMarks: z.object({ ...cue, userId: text, told: z.boolean(), heldUntil: number }),
};
