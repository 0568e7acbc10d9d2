import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Polygon } from 'react-native-svg';
import { MeasuredArea } from '@/design/MeasuredArea';
import { darkColors, sizes } from '@/design/tokens';
import { fitSize, type Size } from '@/domain/size';
import { useMessages } from '@/i18n';
import type { PageCorners } from '@/services/documentEngine';
import type { Corner } from '@/services/generated/engineProtocol';
import type { CapturedPage } from './savedPages';
import { moveCorner, turnCorner, turnSize, WHOLE_PHOTO } from './cropGeometry';
import { RotatedPhoto } from './RotatedPhoto';

const HANDLE_RADIUS = sizes.touchTarget / 2;
/** Keeps a handle at the photo's edge clear of the system's back gesture. */
const PHOTO_MARGIN = 28;

const HANDLE_DOT = {
  width: 26,
  height: 26,
  borderRadius: 13,
  borderWidth: 3,
  borderColor: darkColors.accent,
  backgroundColor: darkColors.onBrand,
} as const;

interface HandleProps {
  position: Corner;
  /** Receives the position that the finger has dragged the handle to, in points. */
  onDrag: (position: Corner) => void;
}

function CornerHandle({ position, onDrag }: HandleProps): ReactElement {
  const [dragStart, setDragStart] = useState<Corner | null>(null);
  const origin = dragStart ?? position;
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setDragStart(position))
    .onUpdate((event) => onDrag({ x: origin.x + event.translationX, y: origin.y + event.translationY }))
    .onFinalize(() => setDragStart(null));
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="cornerHandle"
        style={{
          alignItems: 'center',
          justifyContent: 'center',
          position: 'absolute',
          left: PHOTO_MARGIN + position.x - HANDLE_RADIUS,
          top: PHOTO_MARGIN + position.y - HANDLE_RADIUS,
          width: sizes.touchTarget,
          height: sizes.touchTarget,
        }}
      >
        <View style={HANDLE_DOT} />
      </View>
    </GestureDetector>
  );
}

interface CropEditorProps {
  page: CapturedPage;
  onChange: (corners: PageCorners) => void;
}

function CropCanvas({ page, onChange, size }: CropEditorProps & { size: Size }): ReactElement {
  const messages = useMessages().camera;
  const { corners, quarterTurns } = page;
  const positions = corners
    .map((corner) => turnCorner(corner, quarterTurns))
    .map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
  const points = positions.map(({ x, y }) => `${x},${y}`).join(' ');

  function dragCorner(index: number, { x, y }: Corner): void {
    onChange(
      moveCorner(corners, index, turnCorner({ x: x / size.width, y: y / size.height }, -quarterTurns)),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={messages.cropArea}
      accessibilityActions={[{ name: 'wholePhoto', label: messages.wholePhoto }]}
      onAccessibilityAction={() => onChange(WHOLE_PHOTO)}
      style={{ padding: PHOTO_MARGIN }}
    >
      <RotatedPhoto page={page} size={size} />
      <Svg {...size} style={{ position: 'absolute', left: PHOTO_MARGIN, top: PHOTO_MARGIN }}>
        <Path
          d={`M0,0 H${size.width} V${size.height} H0 Z M${points} Z`}
          fill="black"
          fillOpacity={0.5}
          fillRule="evenodd"
        />
        <Polygon points={points} fill="none" stroke={darkColors.accent} strokeWidth={2} />
      </Svg>
      {positions.map((position, index) => (
        <CornerHandle key={index} position={position} onDrag={(target) => dragCorner(index, target)} />
      ))}
    </View>
  );
}

/** The photo with the page's outline, whose corners can be dragged. */
export function CropEditor({ page, onChange }: CropEditorProps): ReactElement {
  const photoSize = turnSize(page.photo, page.quarterTurns);
  return (
    <MeasuredArea>
      {(bounds) => (
        <CropCanvas page={page} onChange={onChange} size={fitSize(photoSize, bounds, PHOTO_MARGIN)} />
      )}
    </MeasuredArea>
  );
}
