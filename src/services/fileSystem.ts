/** The app's private files, addressed by URI. Directory URIs end with a slash. No operation is atomic. */
export interface FileSystem {
  /** Persistent, and excluded from backups. */
  documentDirectory: string;
  cacheDirectory: string;
  readText(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file, as do `copy` and `move`. */
  write(uri: string, content: string | Uint8Array): Promise<void>;
  /** `sourceUri` may belong to another app. */
  copy(sourceUri: string, targetUri: string): Promise<void>;
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `uri` is not an error. */
  remove(uri: string): Promise<void>;
  makeDirectory(uri: string): Promise<void>;
  /** Returns the names of the entries, or none when the directory is missing. */
  list(directoryUri: string): Promise<string[]>;
  /** Returns the size of a file or of a directory's content, or null when `uri` is missing. */
  getByteCount(uri: string): Promise<number | null>;
}
