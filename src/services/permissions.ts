export type PermissionKind = 'camera' | 'photoLibrary' | 'savePhotos';

export interface Permissions {
  /** Shows the system's prompt where one is needed and still allowed. Resolves with whether access is granted. */
  request(kind: PermissionKind): Promise<boolean>;
  /** Never prompts. */
  isGranted(kind: PermissionKind): Promise<boolean>;
  openSettings(): Promise<void>;
}
