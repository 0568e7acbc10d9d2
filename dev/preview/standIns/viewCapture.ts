import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '@/services/viewCapture';
import { uploadFile } from '../hostClient';

export const viewCapture: ViewCapture = {
  async captureJpeg(view, size, targetUri) {
    const dataUri = await captureRef(view, { format: 'jpg', result: 'data-uri', ...size });
    await uploadFile(targetUri, await (await fetch(dataUri)).blob());
  },
};
