import { router } from 'expo-router';
import { useEffect } from 'react';
import type { SourceFile } from '@/domain/source';
import { useServices, type Services } from '@/services/services';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import { readSavedPages } from './savedPages';

/** A photo that was taken while Android had killed the app. The camera screen adds it as a page. */
export const recoveredPhotos: SourceFile[] = [];

async function recoverCapture({ fileSystem, pickers }: Services): Promise<void> {
  const [photo, pages] = await Promise.all([pickers.getPendingCapture(), readSavedPages(fileSystem)]);
  if (photo) recoveredPhotos.push(photo);
  if (photo || pages.length > 0) router.navigate('/camera');
  else await fileSystem.remove(getCacheDirectory(fileSystem, 'camera'));
}

/** Reopens the camera screen at launch when the app was killed during a capture. */
export function useCaptureRecovery(): void {
  const services = useServices();
  useEffect(() => {
    // After a failure, the saved pages still appear when the user opens the camera.
    recoverCapture(services).catch(() => {});
  }, [services]);
}
