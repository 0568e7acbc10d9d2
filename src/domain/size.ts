export interface Size {
  width: number;
  height: number;
}

/** Scales `size` to fit within `bounds`, leaving `margin` on every side. */
export function fitSize(size: Size, bounds: Size, margin: number): Size {
  const scale = Math.min(
    (bounds.width - 2 * margin) / size.width,
    (bounds.height - 2 * margin) / size.height,
  );
  return { width: size.width * Math.max(scale, 0), height: size.height * Math.max(scale, 0) };
}
