export interface TextRange {
  from: number;
  to: number;
}

export interface TextChange extends TextRange {
  insert: string;
}

/** Returns a pattern that finds `query` literally, ignoring case and the kind of space. */
export function createSearchPattern(query: string): RegExp {
  return new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/ /g, '[ \\u00a0]'), 'giu');
}

export function findRanges(text: string, pattern: RegExp, baseOffset = 0): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    from: baseOffset + match.index,
    to: baseOffset + match.index + match[0].length,
  }));
}

/** Returns the index of the first of the sorted `ranges` that ends after `offset`, or their count. */
export function findRangeIndex(ranges: readonly TextRange[], offset: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ranges[middle]?.to ?? 0) > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the single smallest change that turns `oldText` into `newText`. */
export function diffText(oldText: string, newText: string, baseOffset = 0): TextChange {
  const sharedLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && oldText[prefixLength] === newText[prefixLength]) prefixLength++;
  // Half of a surrogate pair is not valid text for the bridge, so neither end may split one.
  if (/[\ud800-\udbff]/.test(oldText.charAt(prefixLength - 1))) prefixLength--;
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - prefixLength &&
    oldText[oldText.length - suffixLength - 1] === newText[newText.length - suffixLength - 1]
  ) {
    suffixLength++;
  }
  if (/[\udc00-\udfff]/.test(oldText.charAt(oldText.length - suffixLength))) suffixLength--;
  return {
    from: baseOffset + prefixLength,
    to: baseOffset + oldText.length - suffixLength,
    insert: newText.slice(prefixLength, newText.length - suffixLength),
  };
}
