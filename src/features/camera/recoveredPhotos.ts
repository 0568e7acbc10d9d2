import { router } from 'expo-router';
import { useEffect } from 'react';
import type { SourceFile } from '@/domain/source';
import { useServices } from '@/services/services';

/** A photo that was taken while Android had killed the app. The camera screen starts with it. */
export const recoveredPhotos: SourceFile[] = [];

/** Reopens the camera screen at launch when such a photo is waiting. */
export function useCaptureRecovery(): void {
  const { pickers } = useServices();
  useEffect(() => {
    pickers.getPendingCapture().then(
      (photo) => {
        if (!photo) return;
        recoveredPhotos.push(photo);
        router.navigate('/camera');
      },
      // Without a photo there is nothing to recover.
      () => {},
    );
  }, [pickers]);
}
