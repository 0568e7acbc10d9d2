import type { Text, Transaction } from '@codemirror/state';

const LIST_NUMBER_OR_LINE_BREAK = /^[ >]*\d+[.)] |<br>/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

type CharacterKind = 'separator' | 'word' | 'unspaced' | 'other';

function classifyCharacter(character: string): CharacterKind {
  if (/[\s|]/.test(character)) return 'separator';
  // Kana and Han are written without spaces, so each character counts as a word.
  if (/[\u3040-\u30ff\u3400-\u9fff]/.test(character)) return 'unspaced';
  return LETTER_OR_DIGIT.test(character) ? 'word' : 'other';
}

/** By UTF-16 code unit. A lookup is several times faster than matching words with a Unicode pattern. */
const kindByCode: CharacterKind[] = new Array(0x10000);

function countLineWords(line: string): number {
  let wordCount = 0;
  let isInWord = false;
  for (let index = 0; index < line.length; index++) {
    const kind = (kindByCode[line.charCodeAt(index)] ??= classifyCharacter(line.charAt(index)));
    if (kind === 'other') continue;
    if (kind === 'unspaced' || (kind === 'word' && !isInWord)) wordCount++;
    isInWord = kind === 'word';
  }
  return wordCount;
}

export function countWords(text: Text, firstLineNumber = 1, lastLineNumber = text.lines): number {
  let wordCount = 0;
  for (const line of text.iterLines(firstLineNumber, lastLineNumber + 1)) {
    wordCount += countLineWords(line.replace(LIST_NUMBER_OR_LINE_BREAK, ' '));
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
