import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { PermissionKind, Permissions } from '../permissions';

type PermissionQuery = () => Promise<{ granted: boolean }>;

const IS_WRITE_ONLY = true;
const grantAlways: PermissionQuery = async () => ({ granted: true });

const QUERIES: Record<PermissionKind, { get: PermissionQuery; request: PermissionQuery }> = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  // The system's photo picker runs outside the app and needs no permission.
  photoLibrary: { get: grantAlways, request: grantAlways },
  savePhotos: {
    get: () => getPermissionsAsync(IS_WRITE_ONLY, []),
    request: () => requestPermissionsAsync(IS_WRITE_ONLY, []),
  },
};

export const devicePermissions: Permissions = {
  request: async (kind) => (await QUERIES[kind].request()).granted,
  isGranted: async (kind) => (await QUERIES[kind].get()).granted,
  openSettings,
};
