export interface FileSharing {
  /** Opens the share sheet with a temporary file, and deletes the file when the sheet closes. */
  shareJson(fileName: string, content: string): Promise<void>;
  /** Deletes a file that remained because the app was killed with the sheet open. */
  deleteTemporaryFiles(): void;
}
