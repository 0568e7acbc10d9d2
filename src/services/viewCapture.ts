import type { View } from 'react-native';

export interface ViewCapture {
  /** Writes a JPEG of the mounted `view`, of exactly `size` pixels, to `targetUri`. */
  captureJpeg(view: View, size: { width: number; height: number }, targetUri: string): Promise<void>;
}
