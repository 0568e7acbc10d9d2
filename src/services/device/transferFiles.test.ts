import { deviceFileSystem as fileSystem } from './deviceFileSystem';
import { copyOutgoingFiles, moveIncomingFile, removeTransferFiles } from './transferFiles';

jest.mock('../../../modules/document-files', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const FILE_URI = `${fileSystem.documentDirectory}S%C3%B6z%20%231.pdf`;

beforeEach(() => fileSystem.write(FILE_URI, 'content'));

test('an incoming file keeps its content, name and size', async () => {
  const file = moveIncomingFile(FILE_URI, 'Report.pdf');

  expect(file).toMatchObject({ name: 'Report.pdf', byteCount: 7 });
  expect(await fileSystem.readText(file.uri)).toBe('content');
});

test('a shared export keeps its name', async () => {
  expect(await copyOutgoingFiles([FILE_URI])).toEqual([expect.stringMatching(/\/S%C3%B6z%20%231\.pdf$/)]);
});

test('a shared export stays readable after the app removes its own file', async () => {
  const [copyUri] = await copyOutgoingFiles([FILE_URI]);

  await fileSystem.remove(FILE_URI);

  expect(await fileSystem.readText(copyUri)).toBe('content');
});

test('the next share removes the copies of the previous one', async () => {
  const [firstCopyUri] = await copyOutgoingFiles([FILE_URI]);

  await copyOutgoingFiles([FILE_URI]);

  expect(await fileSystem.getByteCount(firstCopyUri)).toBeNull();
});

test('the next launch leaves no copy of a picked or shared file', async () => {
  await copyOutgoingFiles([FILE_URI]);
  moveIncomingFile(FILE_URI, 'Report.pdf');

  removeTransferFiles();

  expect(await fileSystem.list(fileSystem.cacheDirectory)).toEqual([]);
  expect(await fileSystem.getByteCount(FILE_URI)).toBeNull();
});
