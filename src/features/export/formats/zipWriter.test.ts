import { Progress } from './progress';
import { readXmlFiles } from './xmlFiles';
import { ZipWriter } from './zipWriter';

test('files that were closed before an earlier one are all in the archive', async () => {
  const zip = new ZipWriter(new Progress());
  const laterFiles = Array.from({ length: 50 }, (_, index) => [`${index}.xml`, `é${index}`]);
  await zip.appendText('first.xml', 'start');
  for (const [path, text] of laterFiles) await zip.closeFile(path, text);
  await zip.closeFile('first.xml', ' end');
  expect(readXmlFiles(await zip.finish())).toEqual({
    'first.xml': 'start end',
    ...Object.fromEntries(laterFiles),
  });
});
