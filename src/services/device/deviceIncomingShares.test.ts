import { addEventListener } from 'expo-linking';
import { Platform } from 'react-native';
import { DocumentFiles } from '../../../modules/document-files';
import { deviceFileSystem as fileSystem, removeEntry } from './deviceFileSystem';
import { deviceIncomingShares } from './deviceIncomingShares';

const mockSystem = { launchUrl: null, payloads: [], removeExtensionCopies: () => {} };

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove() {} })),
  getLinkingURL: () => mockSystem.launchUrl,
  clearInitialURL: () => (mockSystem.launchUrl = null),
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockSystem.payloads,
  clearSharedPayloads() {
    mockSystem.payloads = [];
    mockSystem.removeExtensionCopies();
  },
}));
jest.mock('../../../modules/document-files', () => ({ DocumentFiles: { describeContent: jest.fn() } }));

const SHARE_URL = 'plainleaf://expo-sharing';
const EXTENSION_DIRECTORY = 'file:///group/expo-sharing/';
const PRIVATE_URI = 'file:///app/Documents/index.json';
const UNREADABLE_SHARE = { kind: 'unreadable' };

const flushPromises = () => new Promise(setImmediate);

/** Returns the array that receives the shares. */
async function launchApp(launchUrl, payloads = []) {
  Object.assign(mockSystem, { launchUrl, payloads });
  const shares = [];
  deviceIncomingShares.subscribe((share) => shares.push(share));
  await flushPromises();
  return shares;
}

async function openUrl(url, payloads = []) {
  mockSystem.payloads = payloads;
  addEventListener.mock.lastCall[1]({ url });
  await flushPromises();
}

beforeEach(async () => {
  mockSystem.removeExtensionCopies = () => removeEntry(EXTENSION_DIRECTORY);
  await fileSystem.write(PRIVATE_URI, 'private');
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  const linkPayloads = [{ shareType: 'url', value: 'https://example.com/article' }];
  const linkShare = { kind: 'text', text: 'https://example.com/article' };

  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('delivers a link that launched the app', async () => {
    expect(await launchApp(SHARE_URL, linkPayloads)).toEqual([linkShare]);
  });

  test('delivers a link to the running app once', async () => {
    const shares = await launchApp(null);

    await openUrl(SHARE_URL, linkPayloads);
    await openUrl(SHARE_URL, mockSystem.payloads);

    expect(shares).toEqual([linkShare]);
  });

  test.each([
    `plainleaf://expo-sharing?file=${PRIVATE_URI}`,
    'plainleaf://extract?url=https://example.com',
    'plainleaf:///app/Documents/Inbox/Scan.pdf',
  ])('delivers nothing for the link %s', async (url) => {
    expect(await launchApp(url)).toEqual([]);
    expect(await fileSystem.readText(PRIVATE_URI)).toBe('private');
  });

  test.each([
    PRIVATE_URI,
    'file:///app/Documents/Inbox/../index.json',
    'file:///app/Documents/Inbox/..%2Findex.json',
  ])('reports the private file %s as unreadable', async (url) => {
    expect(await launchApp(url)).toEqual([UNREADABLE_SHARE]);
    expect(await fileSystem.readText(PRIVATE_URI)).toBe('private');
  });

  test('treats shared text that names a private file as text', async () => {
    const shares = await launchApp(SHARE_URL, [{ shareType: 'text', value: PRIVATE_URI }]);

    expect(shares).toEqual([{ kind: 'text', text: PRIVATE_URI }]);
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('keeps shared files although the extension deletes its copies', async () => {
    const uris = ['One.pdf', 'Two.pdf'].map((name) => EXTENSION_DIRECTORY + name);
    await Promise.all(uris.map((uri) => fileSystem.write(uri, uri)));

    const [{ files }] = await launchApp(
      SHARE_URL,
      uris.map((value) => ({ shareType: 'file', value })),
    );

    expect(await Promise.all(files.map((file) => fileSystem.readText(file.uri)))).toEqual(uris);
  });

  test('reports a shared file whose copy is missing as unreadable', async () => {
    const payloads = [{ shareType: 'file', value: `${EXTENSION_DIRECTORY}Missing.pdf` }];

    expect(await launchApp(SHARE_URL, payloads)).toEqual([UNREADABLE_SHARE]);
  });

  test('delivers an opened file under its decoded name', async () => {
    const uri = 'file:///private/app/Documents/Inbox/S%C3%B6zle%C5%9Fme%201.pdf';
    await fileSystem.write(uri, 'content');

    expect(await launchApp(uri)).toMatchObject([{ files: [{ name: 'Sözleşme 1.pdf', byteCount: 7 }] }]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DocumentFiles.describeContent.mockImplementation(async (uri) => {
      if (uri.includes('revoked')) throw new Error('Permission denial');
      return { name: 'Data', byteCount: 7, mimeType: 'text/csv', isOwnContent: uri.includes('plainleaf') };
    });
  });

  const csvShare = { kind: 'files', files: [{ uri: 'content://mail/1', name: 'Data.csv', byteCount: 7 }] };

  test('delivers an opened file', async () => {
    expect(await launchApp('content://mail/1')).toEqual([csvShare]);
  });

  test('reports an opened file without a read permission as unreadable', async () => {
    expect(await launchApp('content://mail/revoked')).toEqual([UNREADABLE_SHARE]);
  });

  test('does not deliver the file of the launch to a later subscriber', async () => {
    await launchApp('content://mail/1');

    expect(await launchApp(mockSystem.launchUrl)).toEqual([]);
  });

  test('delivers a shared CSV file as a file', async () => {
    expect(await launchApp(SHARE_URL, [{ shareType: 'text', value: 'content://mail/1' }])).toEqual([
      csvShare,
    ]);
  });

  test.each([PRIVATE_URI, 'content://app.plainleaf.exports/index.json', 'content://mail/revoked'])(
    'reports %s as unreadable and delivers the rest of the set',
    async (uri) => {
      const payloads = [uri, 'content://mail/1'].map((value) => ({ shareType: 'file', value }));

      expect(await launchApp(SHARE_URL, payloads)).toEqual([csvShare, UNREADABLE_SHARE]);
    },
  );
});
