import { CATALOGS } from '@/i18n/catalogs';
import { isSurfacePage } from './webViewPolicy';

test.each([
  ['file:///android_asset/www.bundle/0a1b2c.html', undefined],
  ['file:///private/var/containers/Bundle/Application/1A/Plainleaf.app/www.bundle/0a1b2c.html', undefined],
  ['http://localhost:8081/_expo/@dom/EditorSurface.tsx?file=a', 'localhost:8081'],
])('allows the surface page at %s', (url, bundlerHost) => {
  expect(isSurfacePage(url, bundlerHost)).toBe(true);
});

test.each([
  ['https://example.com/', 'localhost:8081'],
  ['https://example.com/www.bundle/0a1b2c.html', undefined],
  ['https://example.com/_expo/@dom/EditorSurface.tsx', 'localhost:8081'],
  ['http://localhost:8081/_expo/@dom/EditorSurface.tsx', undefined],
  ['file:///data/extractions/first.json', undefined],
  ['mailto:someone@example.com', undefined],
])('refuses navigation to %s', (url, bundlerHost) => {
  expect(isSurfacePage(url, bundlerHost)).toBe(false);
});

// react-native-webview embeds the JSON of the initial props in a template literal without escaping it.
test.each(Object.entries(CATALOGS))('the %s surface labels need no escaping', (_language, catalog) => {
  const labels = Object.values(catalog.editor.surface);
  expect(labels.filter((label) => /["\\`\n]|\$\{/.test(label))).toEqual([]);
});
