import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { SourceFile } from '@/domain/source';
import type { Pickers } from '../pickers';
import { deviceFileSystem, removeEntry } from './deviceFileSystem';
import documentTypes from './documentTypes.json';
import { addMissingExtension, getFileName } from './fileNames';
import { moveIncomingFile } from './transferFiles';

/** These options return the photo as it is stored, so the picker never decodes it at full size. */
const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** expo-image-picker writes here, also for a cancelled capture. */
const IMAGE_PICKER_DIRECTORY = `${deviceFileSystem.cacheDirectory}ImagePicker/`;

/**
 * Android filters by the type that a provider reports, which can be the generic one for a download. iOS filters by
 * extension, and the generic type would match every file.
 */
function listPickerMimeTypes(): string[] {
  const mimeTypes = documentTypes.flatMap((type) => type.mimeTypes);
  return Platform.OS === 'android' ? [...mimeTypes, 'application/octet-stream'] : mimeTypes;
}

/** Android returns the provider's own file, and iOS a copy in the app's temporary directory. */
function takeDocument({ uri, name, size, mimeType }: DocumentPickerAsset): SourceFile {
  if (!uri.startsWith('content:')) return moveIncomingFile(uri, name);
  return { uri, name: addMissingExtension(name, mimeType), byteCount: size ?? null };
}

function takePhoto(result: ImagePickerResult): SourceFile | null {
  const asset = result.assets?.[0];
  const photo = asset ? moveIncomingFile(asset.uri, asset.fileName ?? getFileName(asset.uri)) : null;
  removeEntry(IMAGE_PICKER_DIRECTORY);
  return photo;
}

export const devicePickers: Pickers = {
  async pickFiles({ allowsMultiple }) {
    const result = await getDocumentAsync({
      type: listPickerMimeTypes(),
      multiple: allowsMultiple,
      // Copying would come before the size check, and one unreadable file would fail the whole selection.
      copyToCacheDirectory: false,
    });
    return (result.assets ?? []).map(takeDocument);
  },
  pickPhoto: async () => takePhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),
  capturePhoto: async () => takePhoto(await launchCameraAsync(PHOTO_OPTIONS)),
  async getPendingCapture() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? takePhoto(result) : null;
  },
};
