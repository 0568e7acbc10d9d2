/** Hands exported files to the system. Each keeps the name that its URI ends with, and may be removed afterwards. */
export interface FileSharing {
  /** Opens the share sheet. Resolves with false when the system reports that the user dismissed it. */
  shareFiles(uris: string[], mimeType: string): Promise<boolean>;
  /** Opens the save dialog. Resolves with false when the user cancels. */
  saveFiles(uris: string[], mimeType: string): Promise<boolean>;
  /** Needs the `savePhotos` permission. */
  saveToPhotoLibrary(uris: string[]): Promise<void>;
}
