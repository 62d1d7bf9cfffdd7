export interface PlaybackRequest {
  path: string;
  /** The licence's content key, in base64. */
  key: string;
  /** Receives a failure to read or authenticate the file after `open` has resolved. */
  onError(error: unknown): void;
}

export interface PlaybackUrl {
  url: string;
  close(): void;
}

/** Gives a video player the plaintext of an encrypted file without writing it to disk. */
export interface DownloadPlayback {
  /** Rejects with `CorruptFileError` for a truncated file or a wrong key. */
  open(request: PlaybackRequest): Promise<PlaybackUrl>;
}
