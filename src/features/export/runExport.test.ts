import { MemoryFileSystem } from '../../../test/fakes/memoryFileSystem';
import { Progress } from './formats/progress';
import { runExport } from './runExport';

const JOB = { format: 'md', destination: 'share', baseName: 'Lease', markdown: 'The deposit' };

function setUp() {
  const fileSystem = new MemoryFileSystem();
  const shareFiles = jest.fn(async () => true);
  const services = { fileSystem, fileSharing: { shareFiles }, createId: () => 'id' };
  const shareExport = () => runExport({ ...JOB, options: { progress: new Progress() } }, services);
  return { fileSystem, shareFiles, shareExport };
}

test('a shared export leaves no file', async () => {
  const { fileSystem, shareExport } = setUp();
  expect(await shareExport()).toBe(true);
  expect(fileSystem.listUris('')).toEqual([]);
});

test('on a full disk, the partial file is removed and not shared', async () => {
  const { fileSystem, shareFiles, shareExport } = setUp();
  fileSystem.capacity = 5;
  await expect(shareExport()).rejects.toThrow('full');
  expect(shareFiles).not.toHaveBeenCalled();
  expect(fileSystem.listUris('')).toEqual([]);
});
