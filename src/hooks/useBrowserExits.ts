/** On a phone, every way out of a screen passes through the navigator. */
export function useBrowserExits(_guarding: boolean): void {}
