import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';
import { deviceFileSystem } from './deviceFileSystem';

const JPEG_QUALITY = 0.92;

/** view-shot takes its size in points on iOS and in pixels on Android. */
function toCaptureUnits(pixelCount: number): number {
  return Platform.OS === 'ios' ? pixelCount / PixelRatio.get() : pixelCount;
}

export const deviceViewCapture: ViewCapture = {
  async captureJpeg(view, size, targetUri) {
    const capture = await captureRef(view, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      width: toCaptureUnits(size.width),
      height: toCaptureUnits(size.height),
    });
    try {
      // iOS returns a path, and Android a URI.
      await deviceFileSystem.copy(capture.startsWith('/') ? `file://${capture}` : capture, targetUri);
    } finally {
      releaseCapture(capture);
    }
  },
};
