import type { Span } from '@/domain/markdown/blocks';
import { replaceXmlForbiddenCharacters, RIGHT_TO_LEFT_CHARACTER } from '../textProperties';

const ROW_START_TAG = '<w:tr>';
const ROW_END_TAG = '</w:tr>';
const TEXT_START_TAG = '<w:t xml:space="preserve">';

interface FilledRow {
  /** The index of the packed row that has the same markup. */
  templateIndex: number;
  texts: string[];
}

/** Returns a key that is equal for rows with the same markup, or null if the markup depends on the text. */
function getFormatKey(cells: Span[][]): string | null {
  let key = '';
  for (const spans of cells) {
    for (const { text, href, isBold, isItalic, isStruck, isCode } of spans) {
      if (href !== null || text.includes('\n') || RIGHT_TO_LEFT_CHARACTER.test(text)) return null;
      key += `${+isBold}${+isItalic}${+isStruck}${+isCode}`;
    }
    key += '|';
  }
  return key;
}

function escapeXml(text: string): string {
  return replaceXmlForbiddenCharacters(text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns the markup around the texts of the row that `xml` ends with. */
function createTemplate(xml: string): string[] {
  return xml
    .slice(xml.lastIndexOf(ROW_START_TAG))
    .split(TEXT_START_TAG)
    .map((part) => part.slice(part.indexOf('<')));
}

/**
 * The table rows of one chunk. Most rows differ only in their text, and `docx` is slow to pack a cell. So it packs
 * the first row of each format, and the XML of that row is the template for the others.
 */
export class RowTemplates {
  /** For each packed row, the rows between it and the next packed row. */
  private readonly filledRows: FilledRow[][] = [];
  private readonly templateIndexes = new Map<string, number>();

  /** Call it before the first row of each table, since the markup of a row includes the column widths. */
  startTable(): void {
    this.templateIndexes.clear();
  }

  /**
   * Call it for every row, in order. Returns false when no template fits, and the caller must pack the row.
   * `hasOwnProperties` marks a row with markup that its spans do not determine, such as a header.
   */
  addRow(cells: Span[][], hasOwnProperties: boolean): boolean {
    const key = hasOwnProperties ? null : getFormatKey(cells);
    const templateIndex = key === null ? undefined : this.templateIndexes.get(key);
    if (templateIndex !== undefined) {
      const texts = cells.flat().map(({ text }) => escapeXml(text));
      this.filledRows.at(-1)?.push({ templateIndex, texts });
      return true;
    }
    if (key !== null) this.templateIndexes.set(key, this.filledRows.length);
    this.filledRows.push([]);
    return false;
  }

  /** Returns `bodyXml`, which holds the packed rows, with the other rows inserted. */
  insertRows(bodyXml: string): string {
    const segments = bodyXml.split(ROW_END_TAG);
    const templates = new Map<number, string[]>();
    const rows = segments.flatMap((segment, rowIndex) => [
      segment,
      ...(this.filledRows[rowIndex] ?? []).map(({ templateIndex, texts }) => {
        const template = templates.get(templateIndex) ?? createTemplate(segments[templateIndex] ?? '');
        templates.set(templateIndex, template);
        return template.reduce((xml, markup, index) => xml + TEXT_START_TAG + texts[index - 1] + markup);
      }),
    ]);
    return rows.join(ROW_END_TAG);
  }
}
