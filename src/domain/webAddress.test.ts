import { findWebAddress, getHostName, parseWebAddress } from './webAddress';

test.each([
  ['https://example.com/a?b=1#c', 'https://example.com/a?b=1#c'],
  ['  http://example.com \n', 'http://example.com'],
  ['HTTPS://Example.com/Path', 'https://Example.com/Path'],
  ['example.com', 'https://example.com'],
  ['example.com:8443/news', 'https://example.com:8443/news'],
  ['example.com/@writer/post', 'https://example.com/@writer/post'],
  ['bücher.de/mein buch', 'https://bücher.de/mein%20buch'],
  ['http://intranet/page', 'http://intranet/page'],
])('%j is the address %s', (input, expected) => {
  expect(parseWebAddress(input)).toBe(expected);
});

test.each([
  '',
  'news',
  'two words.com',
  'ftp://example.com',
  'file:///etc',
  'javascript:1',
  'me@example.com',
  'https://',
])('%j is not a web address', (input) => {
  expect(parseWebAddress(input)).toBeNull();
});

test.each([
  ['Read this: https://example.com/a.', 'https://example.com/a'],
  ['(see https://example.com/a)', 'https://example.com/a'],
  ['https://example.com/Bridge_(structure)', 'https://example.com/Bridge_(structure)'],
  ['No link here', null],
])('the link in %j is %s', (text, expected) => {
  expect(findWebAddress(text)).toBe(expected);
});

test('the host name omits credentials, the port and www', () => {
  expect(getHostName('https://name:secret@www.example.com:8443/a')).toBe('example.com');
});
