import { expect, test } from '../browser/support/editorPage';

test('8. undoing bold in Rich text leaves no markers in Markdown', async ({ app, editor }) => {
  await editor.open('The deposit is returned.\n');
  await editor.setMode('Rich text');
  await editor.select('deposit');
  await editor.getToggle('Bold').click();
  await expect(editor.text.locator('strong')).toHaveText('deposit');

  await app.getButton('Undo').click();
  await expect(editor.text.locator('strong')).toHaveCount(0);

  await editor.setMode('Markdown');
  await expect(editor.text).toHaveText('The deposit is returned.');
});
