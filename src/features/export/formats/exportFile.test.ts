import { exportMarkdown } from '../../../../dev/node/exportMarkdown';
import { getPaperSize } from './paper';
import { Progress } from './progress';

const LONG_MARKDOWN = 'A paragraph.\n\n| A |\n|---|\n| 1 |\n\n'.repeat(20);

/** Makes every step look longer than a time slice. */
function mockSlowClock() {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
}

afterEach(() => jest.restoreAllMocks());

test('MD is the stored Markdown', async () => {
  expect((await exportMarkdown('md', '*  a\r\n')).content).toBe('*  a\r\n');
});

test('TXT has no Markdown markers', async () => {
  expect((await exportMarkdown('txt', '## A\n\n**b**')).content).toBe('A\n\nb\n');
});

describe.each(['pdf', 'docx', 'xlsx', 'txt'])('%s', (format) => {
  test('reports rising progress', async () => {
    mockSlowClock();
    const fractions = [];
    await exportMarkdown(format, LONG_MARKDOWN, {
      progress: new Progress(undefined, (fraction) => fractions.push(fraction)),
    });
    expect(new Set(fractions).size).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  test('stops when it is cancelled', async () => {
    mockSlowClock();
    const controller = new AbortController();
    const progress = new Progress(controller.signal, (fraction) => fraction > 0.3 && controller.abort());
    await expect(exportMarkdown(format, LONG_MARKDOWN, { progress })).rejects.toThrow('aborted');
  });
});

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('region %s uses %s paper', (regionCode, paperSize) => {
  expect(getPaperSize(regionCode)).toBe(paperSize);
});
