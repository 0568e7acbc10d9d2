import { redirectSystemPath } from '../../app/+native-intent';

const LINKS = [
  'plainleaf://editor/some-id',
  'plainleaf://extract?url=https://example.com',
  'plainleaf://expo-sharing',
  'file:///data/user/0/app.plainleaf/files/index.json',
  'content://media/external/file/1',
];

test.each(LINKS)('%s starts the app on Home', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
});

test.each(LINKS)('%s leaves the running app on its screen', (path) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});
