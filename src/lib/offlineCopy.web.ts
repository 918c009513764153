/** Lets a built web app start with no connection. Without it the app still runs, once loaded. */
export function keepAppOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(console.warn);
}
