import { getBaseName, getImageName, sanitizeFileName } from './fileName';

test.each([
  ['keeps non-Latin letters', 'Договор 合同 عقد 😀', 'Договор 合同 عقد 😀'],
  ['replaces forbidden characters', 'Q1/Q2: "plan"?\n', 'Q1 Q2 plan'],
  ['cannot leave the directory or hide the file', '../../.profile', 'profile'],
  ['drops direction overrides', 'a\u202Efdp', 'a fdp'],
  ['changes a Windows device name', 'CON', 'CON_'],
  ['cuts a long name between characters', '😀'.repeat(80), '😀'.repeat(50)],
])('sanitizeFileName %s', (_, title, expectedName) => {
  expect(sanitizeFileName(title)).toBe(expectedName);
});

test('a typed extension is not doubled', () => {
  expect(getBaseName('Lease.PDF', 'pdf', 'Untitled')).toBe('Lease');
});

test('a name with nothing usable gives the fallback name', () => {
  expect(getBaseName(' /?. ', 'pdf', 'Untitled')).toBe('Untitled');
});

test('a name of invisible characters gives the fallback name', () => {
  expect(getBaseName('\u200B \u200E', 'pdf', 'Untitled')).toBe('Untitled');
});

test('a typed extension is not doubled when a full stop follows it', () => {
  expect(getBaseName('Lease.pdf. ', 'pdf', 'Untitled')).toBe('Lease');
});

test('image names sort in page order', () => {
  expect([0, 9].map((index) => getImageName('Lease', index, 10))).toEqual(['Lease-01.jpg', 'Lease-10.jpg']);
});
