import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { deviceFileSystem as fileSystem } from './deviceFileSystem';
import { devicePickers } from './devicePickers';

jest.mock('../../../modules/document-files', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const PHOTO_URI = `${fileSystem.cacheDirectory}ImagePicker/photo.jpg`;

function pickDocuments(assets) {
  getDocumentAsync.mockResolvedValue({ assets });
  return devicePickers.pickFiles({ allowsMultiple: true });
}

test('a cancelled file picker returns no file', async () => {
  expect(await pickDocuments(null)).toEqual([]);
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, whether the picker offers files of the generic type is %s', async (platform, isOffered) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pickDocuments(null);

  expect(getDocumentAsync.mock.lastCall[0].type.includes('application/octet-stream')).toBe(isOffered);
});

test('a file of an Android provider is not copied', async () => {
  const files = await pickDocuments([{ uri: 'content://drive/1', name: 'Scan.pdf', size: 300e6 }]);

  expect(files).toEqual([{ uri: 'content://drive/1', name: 'Scan.pdf', byteCount: 300e6 }]);
});

test.each([
  ['Statement 01.03.2027', 'text/comma-separated-values', 'Statement 01.03.2027.csv'],
  ['Statement.csv', 'application/vnd.ms-excel', 'Statement.csv'],
  ['Statement', 'application/octet-stream', 'Statement'],
])('the name %s with the type %s becomes %s', async (name, mimeType, expectedName) => {
  const [file] = await pickDocuments([{ uri: 'content://drive/1', name, mimeType }]);

  expect(file.name).toBe(expectedName);
});

test('the temporary copy of an iOS picker moves to the cache', async () => {
  const uri = 'file:///app/tmp/app.plainleaf-Inbox/Scan.pdf';
  await fileSystem.write(uri, 'content');

  const [file] = await pickDocuments([{ uri, name: 'Scan.pdf' }]);

  expect(await fileSystem.readText(file.uri)).toBe('content');
  expect(await fileSystem.getByteCount(uri)).toBeNull();
});

test('a cancelled capture leaves no file', async () => {
  await fileSystem.write(PHOTO_URI, '');
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePickers.capturePhoto()).toBeNull();
  expect(await fileSystem.getByteCount(PHOTO_URI)).toBeNull();
});

test('a capture survives Android killing the app', async () => {
  await fileSystem.write(PHOTO_URI, 'pixels');
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI }] });

  const photo = await devicePickers.getPendingCapture();

  expect(await fileSystem.readText(photo.uri)).toBe('pixels');
});
