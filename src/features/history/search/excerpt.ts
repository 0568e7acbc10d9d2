import { foldText } from './searchText';

/** The excerpt is one line of a narrow row, so the match stays near its start. */
const LEADING_LENGTH = 14;
const TRAILING_LENGTH = 100;

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** Returns the index in `text` at which its folded form reaches `foldedLength` characters. */
function findSourceIndex(text: string, foldedLength: number): number {
  let index = 0;
  let consumedLength = 0;
  for (const character of text) {
    const length = foldText(character).length;
    if (consumedLength >= foldedLength && length > 0) break;
    consumedLength += length;
    index += character.length;
  }
  return index;
}

function shortenStart(text: string): string {
  const characters = [...text.trimStart()];
  if (characters.length <= LEADING_LENGTH) return characters.join('');
  const tail = characters.slice(-LEADING_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/** Returns the text around the first occurrence of the folded `term` in `plainText`, or null. */
export function createExcerpt(plainText: string, term: string): Excerpt | null {
  const foldedLines = foldText(plainText).split('\n');
  const lineIndex = foldedLines.findIndex((foldedLine) => foldedLine.includes(term));
  const line = plainText.split('\n')[lineIndex];
  const foldedIndex = foldedLines[lineIndex]?.indexOf(term);
  if (line === undefined || foldedIndex === undefined) return null;

  const start = findSourceIndex(line, foldedIndex);
  const end = findSourceIndex(line, foldedIndex + term.length);
  return {
    before: shortenStart(line.slice(0, start)),
    match: line.slice(start, end),
    after: line.slice(end, end + TRAILING_LENGTH).trimEnd(),
  };
}
