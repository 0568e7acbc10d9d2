import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { goBack } from '@/design/navigation';
import { showToast } from '@/design/toast';
import { useSingleFlight } from '@/design/useSingleFlight';
import { useExtractionLauncher } from '@/features/extract/useExtractionLauncher';
import { useLocaleTag, useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { CaptureSession } from './captureSession';
import { recoveredPhotos } from './useCaptureRecovery';

interface Capture {
  session: CaptureSession;
  isBusy: boolean;
  isPermissionDenied: boolean;
  addPage(): void;
  retakePage(): void;
  extractPages(): void;
}

/** Opens the camera on mount, and removes the photos on unmount. */
export function useCapture(): Capture {
  const services = useServices();
  const navigation = useNavigation();
  const { camera: messages, permissions: permissionMessages } = useMessages();
  const localeTag = useLocaleTag();
  const { launch } = useExtractionLauncher();
  const [session] = useState(() => new CaptureSession(services));
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { isRunning, run } = useSingleFlight(() => {
    if (navigation.isFocused()) showToast('error', messages.captureFailed);
  });

  async function capturePage(
    action: 'addPage' | 'replaceSelectedPage',
    onCancel?: () => void,
  ): Promise<void> {
    const isGranted = await services.permissions.request('camera');
    setIsPermissionDenied(!isGranted);
    if (!isGranted) {
      // The explanation fills the screen only while there is no page to show.
      if (session.state.getState().pages.length > 0) showToast('error', permissionMessages.camera.message);
      return;
    }
    await session.save();
    const photo = await services.pickers.capturePhoto();
    if (photo) await session[action](photo);
    else onCancel?.();
  }

  /** Continues an interrupted capture, or takes the first photo. */
  async function startSession(): Promise<void> {
    await session.restore();
    const recoveredPhoto = recoveredPhotos.pop();
    if (recoveredPhoto) await session.addPage(recoveredPhoto);
    if (session.state.getState().pages.length === 0) await capturePage('addPage', goBack);
  }

  async function extractPages(): Promise<void> {
    const imageUris = await session.rectifyPages();
    // The user may have discarded the pages in the meantime.
    if (!navigation.isFocused()) return;
    const time = services.clock
      .getNow()
      .toLocaleString(localeTag, { dateStyle: 'medium', timeStyle: 'short' });
    launch({ source: { kind: 'camera', name: messages.documentName(time), imageUris } });
  }

  const start = useEffectEvent(() => run(startSession));

  useEffect(() => {
    start();
    return () => void session.removeFiles();
  }, [session]);

  return {
    session,
    isBusy: isRunning,
    isPermissionDenied,
    addPage: () => run(() => capturePage('addPage')),
    retakePage: () => run(() => capturePage('replaceSelectedPage')),
    extractPages: () => run(extractPages),
  };
}
