import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/design/tokens';
import type { Size } from '@/domain/size';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

interface ZoomableViewProps {
  size: Size;
  /** The size of `children`, which are centred. */
  contentSize: Size;
  /** Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableView({
  size,
  contentSize,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const transform = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(NO_ZOOM, { duration: motion.normalMs }));
  }, [isZoomed, transform]);

  /** Keeps the content's edges from moving into view. */
  function clampTransform(scale: number, x: number, y: number): { scale: number; x: number; y: number } {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * scale - size.width) / 2);
    const maxY = Math.max(0, (contentSize.height * scale - size.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the transform at `scale` that leaves the content under the focal point where it is. */
  function zoomAround(
    scale: number,
    focalX: number,
    focalY: number,
  ): { scale: number; x: number; y: number } {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - size.width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - size.height / 2) * (1 - ratio);
    return clampTransform(scale, x, y);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      transform.set(zoomAround(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(zoomAround(scale, x, y), { duration: motion.normalMs }));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={{ ...size, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}>
        <Animated.View style={zoomStyle}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
