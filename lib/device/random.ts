export interface Random {
  /** A UUID, for records that the device creates. */
  createId(): string;
  /** 32 ASCII characters from a secure generator. */
  createEncryptionKey(): Promise<string>;
}
