import { withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import english from '../assets/locales/en.json';

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Saving to the photo library needs no permission from Android 11 on. */
const withWritePermissionLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== WRITE_STORAGE_PERMISSION) continue;
      Object.assign(attributes, { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' });
    }
    return modConfig;
  });

/** Configures the photo libraries with the English reasons, and without the permissions that they add by default. */
const withPermissions: ConfigPlugin = (config) => {
  const reasons = english.ios;
  const photosPermission = reasons.NSPhotoLibraryUsageDescription;
  const cameraPermission = reasons.NSCameraUsageDescription;
  const savePhotosPermission = reasons.NSPhotoLibraryAddUsageDescription;
  return withPlugins(config, [
    withWritePermissionLimit,
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
  ]);
};

export default withPermissions;
