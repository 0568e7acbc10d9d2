import { expect, test } from './support/editorPage';

const SENTENCE = 'The deposit is returned within thirty days. '.repeat(20).trim();
const repeatLines = (count: number, createLine: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => createLine(index)).join('');
const PROSE = repeatLines(120, (index) => `## Part ${index}.\n\n${SENTENCE}\n\n`);
const TABLE = `| Name | Note |\n| --- | --- |\n${repeatLines(90, (index) => `| row ${index}. | ${SENTENCE} |\n`)}`;

test('edits in two sections both reach the Markdown', async ({ editor, page }) => {
  await editor.open(PROSE, 'rich');
  await editor.typeOver('Part 0.', 'A longer heading');
  await page.getByRole('combobox', { name: 'Section' }).selectOption({ index: 2 });
  await editor.typeOver('Part 119.', 'End');
  await editor.expectStored(PROSE.replace('Part 0.', 'A longer heading').replace('Part 119.', 'End'));
});

test('find opens the section of its match', async ({ editor }) => {
  await editor.open(PROSE, 'rich');
  await editor.find('Part 110.');
  await expect(editor.text.getByText('Part 110.')).toBeInViewport();
});

test('undo returns to the section of the edit', async ({ app, editor }) => {
  await editor.open(PROSE, 'rich');
  await editor.typeOver('Part 20.', 'X');
  await app.getButton('Next section').first().click();
  await app.getButton('Undo').click();
  await expect(editor.text.getByText('Part 20.')).toBeInViewport();
});

test('switching modes keeps the reading position', async ({ app, editor }) => {
  await editor.open(PROSE);
  await editor.find('Part 70.');
  await expect(editor.text.getByText('Part 70.')).toBeInViewport();
  await app.waitForDoubleTapTimeout();
  await app.getButton('Close find and replace').click();
  await editor.setMode('Rich text');
  await expect(editor.text.getByText('Part 70.')).toBeInViewport();
  await editor.setMode('Markdown');
  await expect(editor.text.getByText('Part 70.')).toBeInViewport();
});

test('a cell in a later part of a long table is editable', async ({ app, editor }) => {
  await editor.open(TABLE, 'rich');
  await app.getButton('Next section').first().click();
  await editor.typeOver('row 80.', 'last');
  await editor.expectStored(TABLE.replace('row 80.', 'last'));
});

test('removing a column of a long table removes it in every section', async ({ app, editor }) => {
  await editor.open(TABLE, 'rich');
  await editor.select('deposit');
  await app.getButton('Remove column').click();
  await editor.expectStored(`| Name |\n| --- |\n${repeatLines(90, (index) => `| row ${index}. |\n`)}`);
});
