/** Files that outlast a restart and the system's clearing of caches. */
export interface FileFolder {
  /** Copies the file in, over any of that name. */
  keep(name: string, fromUri: string): Promise<void>;
  /** Good until the app restarts, so never store it. Rejects if there is no such file. */
  uriOf(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface DeviceFiles {
  folder(name: string): FileFolder;
  /** Frees what the camera, the picker or the encoder handed over. */
  dropTemporary(uri: string): void;
}
