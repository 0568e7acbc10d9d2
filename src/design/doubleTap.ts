import { sizes } from './tokens';

/** The default of Android's `ViewConfiguration.getDoubleTapTimeout()`. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_DISTANCE = sizes.touchTarget / 2;

export interface Tap {
  timeMs: number;
  x: number;
  y: number;
}

/** Tells whether `tap` is close enough to `previousTap`, in time and position, to be part of one gesture. */
export function isDoubleTap(previousTap: Tap, tap: Tap): boolean {
  return (
    tap.timeMs - previousTap.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE
  );
}
