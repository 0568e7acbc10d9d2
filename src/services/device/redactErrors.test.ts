import { redactErrors } from './redactErrors';

const service = redactErrors('fileSystem', {
  cacheDirectory: 'file:///cache/',
  readText: async (uri) => `text of ${uri}`,
  remove: async (uri) => Promise.reject(new Error(`Cannot delete ${uri}`)),
});

test('replaces an error that quotes a file name', async () => {
  await expect(service.remove('file:///Diagnosis.pdf')).rejects.toThrow(/^fileSystem\.remove failed$/);
});

test('passes parameters and results through', async () => {
  expect(await service.readText('a')).toBe('text of a');
});

test('keeps members that are not methods', () => {
  expect(service.cacheDirectory).toBe('file:///cache/');
});
