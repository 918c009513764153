/** Input past one of these is refused with a message that names it. */
export const LIMITS = {
  stores: 2000,
  starterStores: 3,
  templateItems: 1000,
  equipmentPerStore: 100,
  checklistLines: 60,
  invitationsAtOnce: 50,
  photosPerOwner: 20,
  photoMegabytes: 25,
  previewBytes: 20_000,
  noteLength: 5000,
  titleLength: 240,
  nameLength: 80,
  codeLength: 20,
  importBytes: 5 * 1024 * 1024,
  importRows: 5000,
} as const;
