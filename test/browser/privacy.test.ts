import { getFormatRow, receiveFile } from './support/exportSheet';
import { expect, test, type PreviewApp } from './support/previewApp';

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];

/** Returns a list that collects each request to anything but the preview's own servers. */
function recordOutsideRequests({ page }: PreviewApp) {
  const urls: string[] = [];
  page.context().on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOCAL_HOSTS.includes(hostname)) urls.push(request.url());
  });
  return urls;
}

test('no source makes a request beyond the preview’s own servers', async ({ app }) => {
  const outsideRequests = recordOutsideRequests(app);
  const sources = [
    () => app.pickFiles('File', 'mixed.pdf'),
    () => app.pickFiles('File', 'percent-format.xlsx'),
    () => app.pickFiles('Photo library', 'page-photo.jpg'),
    () => app.pickFiles('Camera', 'page-photo.jpg').then(() => app.getButton('Use').click()),
    () => app.enterWebAddress('example.com/bridges'),
  ];
  await app.open();

  for (const startExtraction of sources) {
    await startExtraction();
    await app.getButton('Copy all').waitFor();
    await app.getButton('Back').click();
  }

  expect(outsideRequests).toEqual([]);
});

test('no export makes a request beyond the preview’s own servers', async ({ app }) => {
  const outsideRequests = recordOutsideRequests(app);
  const markdown =
    '![Logo](https://example.com/logo.png)\n\n<img src="https://example.com/a.png">\n\nДоговор';
  await app.openAsPro(`/editor/${await app.seedExtraction({ markdown })}`);
  await app.page.getByRole('radio', { name: 'Rich text' }).click();

  for (const formatName of ['PDF', 'Text', 'Word', 'Excel', 'Markdown', 'Image']) {
    await app.getButton('Export').click();
    await getFormatRow(app, formatName).last().click();
    await receiveFile(app);
    await app.getButton('Share').waitFor({ state: 'hidden' });
  }

  expect(outsideRequests).toEqual([]);
});
