import { exportMarkdown, loadNodeFont } from '../../../../../dev/node/exportMarkdown';
import { readPdf } from '../../../../../test/readers/readExports';
import { PAGE_MARGIN } from '../pageStyle';

async function exportPages(markdown, options = {}) {
  return readPdf((await exportMarkdown('pdf', markdown, options)).content);
}

const listWords = (count) => Array.from({ length: count }, (_, index) => `word${index}`);
const joinTexts = (pages) => pages.map((page) => page.text).join('\n');
const findItem = (page, text) => page.items.find((item) => item.text.includes(text));
const getRightEdge = (page) => Math.max(...page.items.map((item) => item.x + item.width));

describe('text', () => {
  test('a paragraph over several pages keeps every word in order', async () => {
    const words = listWords(1500);
    const pages = await exportPages(words.join(' '));
    expect(pages.length).toBeGreaterThan(2);
    expect(joinTexts(pages).split(/\s+/)).toEqual(words);
  });

  test('a word wider than the page wraps inside the margins', async () => {
    const [page] = await exportPages('x'.repeat(300));
    expect(page.text.replaceAll('\n', '')).toBe('x'.repeat(300));
    expect(getRightEdge(page)).toBeLessThanOrEqual(page.width - PAGE_MARGIN + 0.1);
  });

  test('a heading is larger than body text', async () => {
    const [page] = await exportPages('## Scope\n\nBody');
    expect(findItem(page, 'Scope').height).toBeGreaterThan(findItem(page, 'Body').height);
  });

  test('a heading never ends a page', async () => {
    const sections = listWords(40).map(
      (word, index) => `## Heading\n\n### Heading\n\n${`${word} `.repeat(index * 3 + 1)}`,
    );
    const lastTexts = (await exportPages(sections.join('\n\n'))).map((page) => page.items.at(-1).text);
    expect(lastTexts).not.toContain('Heading');
  });

  test('a nested list is indented and keeps its numbers', async () => {
    const [page] = await exportPages('- outer\n\n  7. inner');
    expect(page.text).toBe('• outer\n7. inner');
    expect(page.items.at(-1).x).toBeGreaterThan(findItem(page, 'outer').x);
  });

  test('only web, mail and telephone links can be opened', async () => {
    const [page] = await exportPages('[a](<https://example.com/x)>) [b](other.pdf) [c](app://run)');
    expect(page.links).toEqual(['https://example.com/x)']);
  });

  test('an empty document is one empty page', async () => {
    expect((await exportPages('')).map((page) => page.text)).toEqual(['']);
  });

  test('the page has the requested paper size', async () => {
    expect(await exportPages('a', { paperSize: 'letter' })).toMatchObject([{ width: 612, height: 792 }]);
  });
});

describe('scripts', () => {
  test.each([
    ['Latin', 'Łódź şeker Việt Nam (a\\b)'],
    ['Greek and Cyrillic', 'Ελληνικά Русский'],
    ['CJK', '中文文本 日本語のテキスト 한국어'],
    ['Devanagari', 'हिन्दी में किताब'],
    ['Arabic', 'مرحبا بالعالم والسلام'],
    ['Hebrew', 'שלום עולם'],
    ['symbols', '→ ≤ ✓ ① 😀'],
  ])('%s text has glyphs and is copied as written', async (_, text) => {
    const { content, missingCharacters } = await exportMarkdown('pdf', text);
    expect(missingCharacters).toEqual([]);
    expect(readPdf(content)[0].text).toBe(text);
  });

  test('more than 256 distinct characters of one font are copied as written', async () => {
    const text = String.fromCodePoint(...Array.from({ length: 600 }, (_, index) => 0x4e00 + index));
    expect(joinTexts(await exportPages(text)).replaceAll('\n', '')).toBe(text);
  });

  test('a right-to-left paragraph runs leftwards from the right margin', async () => {
    const [page] = await exportPages('שלום Plainleaf עולם');
    const leftToRight = [...page.items].sort((first, second) => first.x - second.x);
    expect(leftToRight.map((item) => item.text)).toEqual(['עולם', 'Plainleaf', 'שלום']);
    expect(getRightEdge(page)).toBeCloseTo(page.width - PAGE_MARGIN, 0);
  });

  test('a CJK line never starts with closing punctuation', async () => {
    expect(joinTexts(await exportPages('中文。'.repeat(200), { paperSize: 'letter' }))).not.toContain('\n。');
  });

  test('characters without a glyph are reported once each', async () => {
    expect((await exportMarkdown('pdf', 'a ሰላ ሰ')).missingCharacters).toEqual(['ሰ', 'ላ']);
  });

  test('invisible characters are not reported', async () => {
    expect((await exportMarkdown('pdf', 'a\u00ADb\u200B\u200E\u0007 ❤\uFE0F')).missingCharacters).toEqual([]);
  });

  test('only the fonts that the text needs are loaded', async () => {
    const loadFont = jest.fn(loadNodeFont);
    await exportMarkdown('pdf', 'Plain text and שלום', { loadFont });
    expect(loadFont.mock.calls.flat()).toEqual(['NotoSans_400Regular', 'NotoSansHebrew_400Regular']);
  });

  test('a font is embedded as a subset', async () => {
    expect((await exportMarkdown('pdf', '中文')).content.length).toBeLessThan(20_000);
  });
});

describe('tables', () => {
  test('the header repeats on every page', async () => {
    const rows = listWords(90).map((word) => `| ${word} | 1 |`);
    const pages = await exportPages(['| Item | Cost |', '|---|---|', ...rows].join('\n'));
    expect(pages.map((page) => page.text.split('\n')[0])).toEqual(['Item Cost', 'Item Cost', 'Item Cost']);
  });

  test('a row taller than a page loses no word', async () => {
    const words = listWords(1200);
    const pages = await exportPages(`| A | B |\n|---|---|\n| x | ${words.join(' ')} |`);
    expect(joinTexts(pages).match(/word\d+/g)).toEqual(words);
    expect(Math.min(...pages.flatMap((page) => page.items.map((item) => item.y)))).toBeGreaterThan(
      PAGE_MARGIN,
    );
  });

  test('a table wider than the page keeps every cell whole and inside the margins', async () => {
    const words = listWords(40);
    const [page] = await exportPages(`|${words.join('|')}|\n|${'-|'.repeat(40)}`);
    expect(page.text.split(/\s+/)).toEqual(words);
    expect(getRightEdge(page)).toBeLessThan(page.width - PAGE_MARGIN);
  });
});
