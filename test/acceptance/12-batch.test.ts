import { expect, test } from '../browser/support/previewApp';

test('12. In a batch of three, the corrupt file fails and the other two finish', async ({ app }) => {
  await app.openAsPro();

  await app.pickFiles('File', 'headings.pdf', 'corrupt.pdf', 'title-row.csv');

  await expect(app.getText(/^Done · /)).toHaveCount(2);
  await expect(app.getText('Could not read this file')).toHaveCount(1);
});
