/** Has one position, so its reads must not overlap. */
export interface RandomAccessReader {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** Paths are relative to the document directory, which moves when iOS updates the app. */
export interface DownloadFiles {
  getAvailableBytes(): number;
  /** 0 for a file that does not exist. */
  getSizeBytes(path: string): Promise<number>;
  /** Creates the file and its directories if they do not exist. */
  write(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<RandomAccessReader>;
  /** In lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** The paths of the files in `directory`; none if it does not exist. */
  listPaths(directory: string): Promise<string[]>;
  /** Ignores a file that does not exist. */
  remove(path: string): Promise<void>;
}
