/** Other running copies of the app that share this one's storage: browser tabs. */
export interface SiblingWindows {
  /** Runs the task while no other copy runs one of the same name. */
  exclusively(name: string, task: () => Promise<void>): Promise<void>;
  /** Holds a name for other copies to see, at most until this copy ends. Returns how to let go. */
  claim(name: string): () => void;
  isClaimed(name: string): Promise<boolean>;
  /** Calls back when another copy changes a shelf of this name. Returns how to stop. */
  watchShelf(name: string, onChange: () => void): () => void;
}
