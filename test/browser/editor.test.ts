import { expect, test } from './support/editorPage';

const IRREGULAR_MARKDOWN = 'Title\r\n=====\r\n\r\n\r\n* __one__\r\n* two\r\n\r\n|a|b|\r\n|-|-|\r\n|1|2|';
const TABLE = '| Item | Cost |\n| --- | ---: |\n| Roof | 12 |\n| Wall | 15 |\n';

test('the header shows the page count, the word count and the save status', async ({ app, editor }) => {
  await editor.open('## Scope of **work**\n');
  await expect(app.getText('1 page · 3 words · Saved')).toBeVisible();
});

test('switching modes without editing changes no byte', async ({ editor }) => {
  await editor.open(IRREGULAR_MARKDOWN);
  await editor.setMode('Rich text');
  await editor.select('two');
  await editor.setMode('Markdown');
  expect(await editor.copyAll()).toBe(IRREGULAR_MARKDOWN);
});

test('an edit in Rich text leaves the other blocks as they were', async ({ editor }) => {
  await editor.open(`${IRREGULAR_MARKDOWN}\n\nLast word`, 'rich');
  await editor.typeOver('word', '1. 2*3');
  await editor.expectStored(`${IRREGULAR_MARKDOWN}\n\nLast 1. 2\\*3`);
});

test('Enter in Rich text starts a paragraph', async ({ editor }) => {
  await editor.open('one X\n\n* two\n', 'rich');
  await editor.typeOver('X', 'a\n\nb');
  await editor.expectStored('one a\n\nb\n\n* two\n');
});

test('the mode is remembered', async ({ editor, page }) => {
  await editor.open('Text');
  await editor.setMode('Rich text');
  await page.reload();
  await expect(editor.text).toHaveClass(/tiptap/);
});

for (const mode of ['markdown', 'rich'] as const) {
  test(`each format button formats the text and becomes active in ${mode} mode`, async ({ editor }) => {
    await editor.open('alpha\n\nbeta\n\ngamma\n\ndelta\n\nomega\n', mode);
    const wordByButton = {
      Bold: 'alpha',
      Italic: 'beta',
      Heading: 'gamma',
      'Bullet list': 'delta',
      'Numbered list': 'omega',
    };
    for (const [name, word] of Object.entries(wordByButton)) {
      await editor.select(word);
      await expect(editor.getToggle(name)).not.toBeChecked();
      await editor.getToggle(name).click();
      await expect(editor.getToggle(name)).toBeChecked();
    }
    await editor.expectStored('**alpha**\n\n*beta*\n\n## gamma\n\n- delta\n\n1. omega\n');
  });

  test(`Replace changes the current match in ${mode} mode`, async ({ app, editor }) => {
    await editor.open('Roof, roof and **roof**\n', mode);
    await editor.find('roof', 'flat roof');
    await expect(app.getText('1 of 3')).toBeVisible();
    await app.getButton('Next match').click();
    await app.getButton('Replace').click();
    await expect(app.getText('3 of 3')).toBeVisible();
    await editor.expectStored('Roof, flat roof and **roof**\n');
  });

  test(`Replace all is one undo step in ${mode} mode`, async ({ app, editor }) => {
    await editor.open('Roof, roof and **roof**\n', mode);
    await editor.find('roof', 'wall');
    await app.getButton('Replace all').click();
    await editor.expectStored('wall, wall and **wall**\n');
    await app.getButton('Undo').click();
    await editor.expectStored('Roof, roof and **roof**\n');
  });

  test(`HTML and images stay text and load nothing in ${mode} mode`, async ({ editor, page, baseURL }) => {
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await editor.open(
      `<img src="${baseURL}/probe.png">\n\n![Logo](${baseURL}/probe.png) [Site](${baseURL}/probe)`,
      mode,
    );
    await editor.text.getByText('Site').click();
    await expect(editor.text).toContainText('<img src=');
    expect(requestedUrls.filter((url) => url.includes('probe'))).toEqual([]);
  });
}

test('undo and redo cross mode switches', async ({ app, editor }) => {
  await editor.open('one two\n');
  await editor.typeOver('one', 'A');
  await editor.setMode('Rich text');
  await editor.typeOver('two', 'B');
  await app.getButton('Undo').click();
  await app.getButton('Undo').click();
  await expect(editor.text).toHaveText('one two');
  await editor.setMode('Markdown');
  await app.getButton('Redo').click();
  await app.getButton('Redo').click();
  await editor.expectStored('A B\n');
});

test('undo holds 100 steps', async ({ editor }) => {
  await editor.open('text');
  await editor.text.focus();
  for (let step = 0; step < 100; step++) {
    await editor.keyboard.type('a');
    // Moving the cursor ends an undo step.
    await editor.keyboard.press('Home');
  }
  for (let step = 0; step < 99; step++) await editor.keyboard.press('ControlOrMeta+z');
  await expect(editor.text).toHaveText('atext');
  await editor.keyboard.press('ControlOrMeta+z');
  await expect(editor.text).toHaveText('text');
});

test('Copy all in Rich text copies text without markers', async ({ editor }) => {
  await editor.open('## Scope\n\nThe **north** wall\n', 'rich');
  expect((await editor.copyAll()).trim()).toBe('Scope\n\nThe north wall');
});

const TABLE_EDITS = {
  'Add row': '| Item | Cost |\n| --- | ---: |\n| Roof | 12 |\n|  |  |\n| Wall | 15 |\n',
  'Remove row': '| Item | Cost |\n| --- | ---: |\n| Wall | 15 |\n',
  'Add column': '| Item |  | Cost |\n| --- | --- | ---: |\n| Roof |  | 12 |\n| Wall |  | 15 |\n',
  'Remove column': '| Cost |\n| ---: |\n| 12 |\n| 15 |\n',
  'Remove table': '\n',
};

for (const [name, expected] of Object.entries(TABLE_EDITS)) {
  test(`${name} edits the table at the cursor`, async ({ app, editor }) => {
    await editor.open(TABLE, 'rich');
    await editor.select('Roof');
    await app.getButton(name).click();
    await editor.expectStored(expected);
  });
}

test('a cell keeps a typed pipe and line break', async ({ editor }) => {
  await editor.open(TABLE, 'rich');
  await editor.typeOver('Roof', 'a|b\nc');
  await editor.expectStored(TABLE.replace('Roof', 'a\\|b<br>c'));
});

test('a wide table scrolls by itself', async ({ editor }) => {
  await editor.open(`${'| Column heading '.repeat(9)}|\n${'| --- '.repeat(9)}|\n`, 'rich');
  const overflows = (element: Element) => element.scrollWidth > element.clientWidth;
  expect([
    await editor.text.locator('.tableWrapper').evaluate(overflows),
    await editor.text.evaluate(overflows),
  ]).toEqual([true, false]);
});

test('pasted HTML keeps only what Markdown can hold', async ({ editor }) => {
  await editor.open('X\n', 'rich');
  await editor.select('X');
  const html =
    '<p><u>a</u> <b>b</b></p><table><tr><th>c</th><th>d</th></tr><tr><td colspan="2">e</td></tr></table>';
  await editor.text.evaluate((element, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', html);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, html);
  await editor.expectStored('a **b**\n\n| c | d |\n| --- | --- |\n| e |  |\n');
});
