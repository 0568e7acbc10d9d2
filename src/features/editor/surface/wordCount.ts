import type { Text, Transaction } from '@codemirror/state';

const UNSPACED_SCRIPTS = String.raw`\u3040-\u30ff\u3400-\u9fff`;
const LIST_NUMBER = String.raw`^[ >]*\d+[.)] `;

/** Captures a word, or one character of a script written without spaces. List numbers and `<br>` are skipped. */
const WORD = new RegExp(
  String.raw`${LIST_NUMBER}|<br>|([${UNSPACED_SCRIPTS}]|[\p{L}\p{N}][^\s|<${UNSPACED_SCRIPTS}]*)`,
  'gu',
);

export function countWords(text: Text, firstLineNumber = 1, lastLineNumber = text.lines): number {
  let wordCount = 0;
  for (const line of text.iterLines(firstLineNumber, lastLineNumber + 1)) {
    for (let match = WORD.exec(line); match; match = WORD.exec(line)) if (match[1]) wordCount++;
  }
  return wordCount;
}

/** Returns the change in the word count, reading only the lines from the first change to the last. */
export function getWordCountDelta({ changes, startState, newDoc }: Transaction): number {
  if (changes.empty) return 0;
  const oldDoc = startState.doc;
  let firstOffset = oldDoc.length;
  let lastOffset = 0;
  changes.iterChangedRanges((from, to) => {
    firstOffset = Math.min(firstOffset, from);
    lastOffset = to;
  });
  const firstLineNumber = oldDoc.lineAt(firstOffset).number;
  const lastLineNumber = oldDoc.lineAt(lastOffset).number;
  return (
    countWords(newDoc, firstLineNumber, lastLineNumber + newDoc.lines - oldDoc.lines) -
    countWords(oldDoc, firstLineNumber, lastLineNumber)
  );
}
