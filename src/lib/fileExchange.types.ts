export interface PickedFile {
  name: string;
  /** Known before anything is read, so that a file that is too large never is. */
  size: number;
  bytes(): Promise<Uint8Array>;
  /** The picker's copy, for deviceFiles.dropTemporary. */
  uri: string;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Files that people bring in, and take away. */
export interface FileExchange {
  /** Null if the person cancels. */
  pick(): Promise<PickedFile | null>;
  /** The share sheet on a phone, and a download in a browser. */
  share(file: OutgoingFile): Promise<void>;
}
