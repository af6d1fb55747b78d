/** The media directory inside the app's documents directory, addressed by relative file name. */
export interface FileStore {
  /** The URI is valid only for this process: iOS moves the documents directory on update. */
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Moves a temporary file into the store, replacing any file named `fileName`. */
  moveFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Resolves even if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Decodes `base64` into a temporary file and returns its URI. */
  writeTemporaryFile(fileName: string, base64: string): Promise<string>;
  /** Downloads `url` into a temporary file. `uri` is meaningful only when `status` is 200. */
  downloadTemporaryFile(
    fileName: string,
    url: string,
    headers: Record<string, string>,
  ): Promise<{ status: number; uri: string }>;
  /** Appends a stored file to a multipart request body. */
  appendToForm(form: FormData, fieldName: string, fileName: string): void;
}
