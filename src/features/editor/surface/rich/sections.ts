import type { Text } from '@codemirror/state';
import { trackFence } from '../codeFence';
import type { TextRange } from '../textRanges';

/** From this length a section ends before the next heading. It is about 15 pages of prose. */
const MIN_SECTION_LENGTH = 40_000;
/** From this length it ends before any block, list item or table row. */
const MAX_SECTION_LENGTH = 50_000;
/** A table cell costs about as much to lay out as this many characters of prose. */
const CELL_COST = 50;

const HEADING = /^#{1,6} /;
const LIST_ITEM = /^([-+*]|\d{1,9}[.)]) /;
const DELIMITER_ROW = /^\|( *:?-+:? *\|)+\s*$/;

/** A part of the document that Rich text mode shows at one time. */
export interface Section extends TextRange {
  /** The header and delimiter rows of the table in which the section starts, if it does. */
  tableHeader: TextRange | null;
  /** The section's first heading, or the last one before it. */
  title: string;
}

export function splitSections(doc: Text): Section[] {
  let section: Section = { from: 0, to: doc.length, tableHeader: null, title: '' };
  const sections = [section];
  let hasOwnTitle = false;
  let lastTitle = '';
  let cost = 0;
  let offset = 0;
  let previousLine = '';
  let openFence: string | null = null;
  let tableHeader: TextRange | null = null;
  let rowCost = 0;

  function canStartSection(line: string): boolean {
    if (cost < MIN_SECTION_LENGTH || openFence !== null || !/^\S/.test(line)) return false;
    const followsBlankLine = previousLine.trim() === '';
    if (cost < MAX_SECTION_LENGTH) return followsBlankLine && HEADING.test(line);
    return (
      followsBlankLine ||
      tableHeader !== null ||
      (LIST_ITEM.test(line) && /^([-+*\s]|\d+[.)] )/.test(previousLine))
    );
  }

  for (const line of doc.iterLines()) {
    if (line[0] !== '|') tableHeader = null;
    if (canStartSection(line)) {
      section.to = offset;
      section = { from: offset, to: doc.length, tableHeader, title: lastTitle };
      sections.push(section);
      hasOwnTitle = false;
      cost = 0;
    }
    openFence = trackFence(openFence, line);
    if (openFence === null && line[0] === '#' && HEADING.test(line)) {
      lastTitle = line.replace(HEADING, '');
      if (!hasOwnTitle) section.title = lastTitle;
      hasOwnTitle = true;
    } else if (!tableHeader && previousLine[0] === '|' && DELIMITER_ROW.test(line)) {
      tableHeader = { from: offset - previousLine.length - 1, to: offset + line.length + 1 };
      rowCost = CELL_COST * (line.split('|').length - 2);
    }
    cost += line.length + 1 + (tableHeader ? rowCost : 0);
    offset += line.length + 1;
    previousLine = line;
  }
  return sections;
}

/** Returns the header and delimiter rows of the table whose rows reach up to `offset`. */
function findTableHeader(doc: Text, offset: number): TextRange {
  let lineNumber = doc.lineAt(offset).number;
  while (lineNumber > 1 && doc.line(lineNumber - 1).text[0] === '|') lineNumber--;
  return { from: doc.line(lineNumber).from, to: doc.line(lineNumber + 1).to + 1 };
}

/** Returns the sections of `doc`, in which the text of `edited` has changed its length by `delta`. */
export function mapSections(sections: Section[], edited: Section, doc: Text, delta: number): Section[] {
  let editedHeader: TextRange | undefined;
  function mapHeader(header: TextRange | null): TextRange | null {
    if (!header || header.from < edited.from) return header;
    if (header.from >= edited.to) return { from: header.from + delta, to: header.to + delta };
    return (editedHeader ??= findTableHeader(doc, edited.to + delta));
  }
  const editedIndex = sections.indexOf(edited);
  return sections.map((section, index) => ({
    title: section.title,
    from: section.from + (index > editedIndex ? delta : 0),
    to: section.to + (index >= editedIndex ? delta : 0),
    tableHeader: mapHeader(section.tableHeader),
  }));
}

/** Returns the Markdown of `section`, preceded by the header of the table that it continues. */
export function readSection(doc: Text, { from, to, tableHeader }: Section): string {
  return (tableHeader ? doc.sliceString(tableHeader.from, tableHeader.to) : '') + doc.sliceString(from, to);
}

/** Returns the number that turns an offset in the result of `readSection` into an offset in the document. */
export function getBaseOffset({ from, tableHeader }: Section): number {
  return from - (tableHeader ? tableHeader.to - tableHeader.from : 0);
}
