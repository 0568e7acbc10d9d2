const FENCE_LINE = /^ {0,3}(`{3,}(?=[^`]*$)|~{3,})(.*)/;

/** Returns the marker of the code fence that is open after `line`, given the one open before it. */
export function trackFence(openFence: string | null, line: string): string | null {
  const [, marker, info] = FENCE_LINE.exec(line) ?? [];
  if (!marker) return openFence;
  if (openFence === null) return marker;
  return marker.startsWith(openFence) && !info?.trim() ? null : openFence;
}
