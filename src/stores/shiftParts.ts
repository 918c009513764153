import { binderCopyPart } from "./binderCopy";
import {
  useChecklistTemplatesStore,
  useEquipmentStore,
  useOrganisationStore,
  usePeopleStore,
  useStoreListStore,
  useTimerTargetsStore,
} from "./chainMirrors";
import { draftSyncPart } from "./draftSync";
import { useFailedAnswersStore, useItemFixesStore } from "./lastFailMirrors";
import { billingPart } from "./purchasing";
import { photoSyncPart } from "./photoSync";
import { remindersPart } from "./reminding";
import type { ShiftPart } from "./shiftPart";
import { useActionsStore, useEchoedActionsStore } from "./useActionsStore";
import { useChecklistLogsStore } from "./useChecklistLogsStore";
import { draftsPart } from "./useDraftsStore";
import { echoPart } from "./useEchoStore";
import { useFoodLimitsStore, useFoodLogsStore } from "./useFoodLogsStore";
import { useFlagActionsStore } from "./useFlagActionsStore";
import { useInspectionsStore } from "./useInspectionsStore";
import { otherPeoplePart } from "./useOtherPeopleStore";
import { outboxPart } from "./useOutboxStore";
import { photosPart } from "./usePhotosStore";
import { preferencesPart } from "./usePreferencesStore";
import { reportPart } from "./useReportStore";
import { sentPart } from "./useSentStore";
import { useTempLogsStore } from "./useTempLogsStore";
import { templatesPart } from "./useTemplatesStore";
import { timersPart } from "./useTimersStore";
import { useTimingsStore } from "./useTimingsStore";

/** Everything that opens at sign-in and closes at sign-out. */
export const SHIFT_PARTS: ShiftPart[] = [
  preferencesPart,
  outboxPart,
  echoPart,
  useOrganisationStore.part,
  billingPart,
  useStoreListStore.part,
  usePeopleStore.part,
  otherPeoplePart,
  useEquipmentStore.part,
  useTimerTargetsStore.part,
  useChecklistTemplatesStore.part,
  templatesPart,
  draftsPart,
  draftSyncPart,
  photosPart,
  photoSyncPart,
  sentPart,
  useInspectionsStore.part,
  useFailedAnswersStore.part,
  useItemFixesStore.part,
  useTempLogsStore.part,
  useChecklistLogsStore.part,
  useFoodLimitsStore.part,
  useFoodLogsStore.part,
  useActionsStore.part,
  useEchoedActionsStore.part,
  useFlagActionsStore.part,
  binderCopyPart,
  timersPart,
  useTimingsStore.part,
  remindersPart,
  reportPart,
];
