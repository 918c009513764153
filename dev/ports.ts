export const PROJECT_ID = "demo-linewalk";
export const HOST = "127.0.0.1";

/** Every port counts up from the app's own, so the app can find the emulators from its address. */
export function portsFrom(web: number) {
  return {
    web,
    auth: web + 1,
    firestore: web + 2,
    functions: web + 3,
    hub: web + 4,
    logging: web + 5,
    firestoreSocket: web + 6,
    eventarc: web + 7,
    tasks: web + 8,
  };
}

export type Ports = ReturnType<typeof portsFrom>;
