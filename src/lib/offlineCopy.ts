/** A phone has the whole app installed, so there is nothing to keep. */
export function keepAppOffline(): void {}
