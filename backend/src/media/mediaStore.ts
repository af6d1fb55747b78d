/** Holds the bytes of each account's media files. Deleting what does not exist succeeds. */
export interface MediaStore {
  /** Writes atomically and durably: a reader never sees part of a file. */
  writeFile(accountId: string, fileName: string, bytes: Buffer): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readFile(accountId: string, fileName: string): Promise<Buffer | null>;
  /** Resolves to the size in bytes, or to null if the file does not exist. */
  readFileSize(accountId: string, fileName: string): Promise<number | null>;
  deleteFile(accountId: string, fileName: string): Promise<void>;
  deleteAccountFiles(accountId: string): Promise<void>;
}
