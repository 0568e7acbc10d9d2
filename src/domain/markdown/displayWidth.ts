const SINGLE_WIDTH_TEXT = /^[\x20-\u02FF]*$/;
const ZERO_WIDTH_CHARACTER = /[\p{Mn}\p{Me}\p{Cf}]/u;
const DOUBLE_WIDTH_CHARACTER =
  /[\u1100-\u115F\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFE30-\uFE6F\uFF01-\uFF60\uFFE0-\uFFE6\u{1F300}-\u{1FAFF}\u{20000}-\u{3FFFD}]/u;

/** Returns the number of columns that one line of `text` takes in a monospaced font. */
export function getDisplayWidth(text: string): number {
  if (SINGLE_WIDTH_TEXT.test(text)) return text.length;
  let width = 0;
  for (const character of text) {
    if (!ZERO_WIDTH_CHARACTER.test(character)) width += DOUBLE_WIDTH_CHARACTER.test(character) ? 2 : 1;
  }
  return width;
}
