/** How reminders reach the person holding the phone. The operator supplies it. */
export interface Notifier {
  /** Resolves with an id that cancels the reminder. */
  schedule(localAt: Date, title: string): Promise<string>;
  cancel(id: string): Promise<void>;
}
