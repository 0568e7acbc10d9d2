import type { Size } from '@/domain/size';
import type { PageCorners } from '@/services/documentEngine';
import type { Corner } from '@/services/generated/engineProtocol';

export const WHOLE_PHOTO: PageCorners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Keeps two corners from meeting, which would leave no page to read. */
const MIN_CORNER_AREA = 0.005;

/** Returns where `corner` is after the photo is turned clockwise. Negative `quarterTurns` undo the turn. */
export function turnCorner(corner: Corner, quarterTurns: number): Corner {
  let { x, y } = corner;
  for (let remaining = (quarterTurns + 4) % 4; remaining > 0; remaining--) [x, y] = [1 - y, x];
  return { x, y };
}

/** Reorders `corners` to start with the one that is at the top left after the photo is turned. */
export function orderFromTopLeft(corners: PageCorners, quarterTurns: number): PageCorners {
  const startIndex = (4 - quarterTurns) % 4;
  return [...corners.slice(startIndex), ...corners.slice(0, startIndex)] as PageCorners;
}

function isConvex([first, second, third, fourth]: PageCorners): boolean {
  const isClockwise = (from: Corner, at: Corner, to: Corner): boolean =>
    (at.x - from.x) * (to.y - at.y) - (at.y - from.y) * (to.x - at.x) > MIN_CORNER_AREA;
  return (
    isClockwise(first, second, third) &&
    isClockwise(second, third, fourth) &&
    isClockwise(third, fourth, first) &&
    isClockwise(fourth, first, second)
  );
}

/** Moves one corner, within the photo. A move that would fold the outline changes nothing. */
export function moveCorner(corners: PageCorners, index: number, { x, y }: Corner): PageCorners {
  const clampFraction = (value: number): number => Math.min(1, Math.max(0, value));
  const movedCorners: PageCorners = [...corners];
  movedCorners[index] = { x: clampFraction(x), y: clampFraction(y) };
  return isConvex(movedCorners) ? movedCorners : corners;
}

export function turnSize(size: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width };
}
