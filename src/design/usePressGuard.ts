import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isDoubleTap, type Tap } from './doubleTap';

/** Shared by all controls, because a second tap lands on whatever the first one put under the finger. */
let previousTap: (Tap & { isRepeatable: boolean }) | null = null;

/** Records the tap of `event`, and returns whether it only repeats the previous one. */
function recordTap({ timeStamp, nativeEvent }: GestureResponderEvent, isRepeatable: boolean): boolean {
  const tap = { timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY, isRepeatable };
  const isIgnored =
    previousTap !== null && isDoubleTap(previousTap, tap) && !(isRepeatable && previousTap.isRepeatable);
  previousTap = tap;
  return isIgnored;
}

/**
 * Returns a press handler that calls `onPress` once for a double tap, or for each tap when `isRepeatable`.
 * It also drops the taps that reach a screen after another has covered it.
 */
export function usePressGuard(
  onPress: () => void,
  isRepeatable = false,
): (event: GestureResponderEvent) => void {
  const navigation = use(NavigationContext);
  return (event) => {
    const isIgnored = recordTap(event, isRepeatable);
    if (!isIgnored && (navigation?.isFocused() ?? true)) onPress();
  };
}
