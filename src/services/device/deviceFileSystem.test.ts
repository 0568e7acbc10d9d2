import { DocumentFiles } from '../../../modules/document-files';
import { deviceFileSystem as fileSystem } from './deviceFileSystem';

jest.mock('../../../modules/document-files', () => ({ DocumentFiles: { copyContent: jest.fn() } }));

const DIRECTORY = `${fileSystem.documentDirectory}test/`;

afterEach(() => fileSystem.remove(DIRECTORY));

test('creates the parent directories of a file', async () => {
  await fileSystem.write(`${DIRECTORY}a/b/file`, 'text');

  expect(await fileSystem.readText(`${DIRECTORY}a/b/file`)).toBe('text');
});

test.each(['copy', 'move'])('%s replaces the target', async (operation) => {
  await fileSystem.write(`${DIRECTORY}source`, 'new');
  await fileSystem.write(`${DIRECTORY}target`, 'old');

  await fileSystem[operation](`${DIRECTORY}source`, `${DIRECTORY}target`);

  expect(await fileSystem.readText(`${DIRECTORY}target`)).toBe('new');
});

test('streams the file of an Android provider through the native module', async () => {
  await fileSystem.copy('content://mail/1', `${DIRECTORY}target`);

  expect(DocumentFiles.copyContent).toHaveBeenCalledWith('content://mail/1', `${DIRECTORY}target`);
});

test('removes a directory that is named without a trailing slash', async () => {
  await fileSystem.write(`${DIRECTORY}a/file`, 'text');

  await fileSystem.remove(`${DIRECTORY}a`);

  expect(await fileSystem.list(DIRECTORY)).toEqual([]);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileSystem.list(DIRECTORY)).toEqual([]);
});

test('gives a missing file no size', async () => {
  expect(await fileSystem.getByteCount(`${DIRECTORY}file`)).toBeNull();
});
