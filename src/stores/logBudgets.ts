/** The shares of the device's 2 MB that hold a usual store's binder, with room to spare. */
export const LOG_BUDGETS_KB = { tempLogs: 390, checklistLogs: 210, flagActions: 110 };
