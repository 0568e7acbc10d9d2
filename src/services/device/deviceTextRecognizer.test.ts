import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { TextRecognition } from '../../../modules/text-recognition';
import { deviceTextRecognizer } from './deviceTextRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('../../../modules/text-recognition', () => ({
  TextRecognition: { recognize: jest.fn(async () => ({ lines: [] })) },
}));

async function getSelectedModel(platform, language, phoneLanguages) {
  jest.replaceProperty(Platform, 'OS', platform);
  getLocales.mockReturnValue(phoneLanguages.map((languageCode) => ({ languageCode })));
  await deviceTextRecognizer.recognize('file:///page.jpg', 150, language);
  return TextRecognition.recognize.mock.lastCall[1];
}

test.each([
  ['ja', 'Jpan'],
  ['hi', 'Deva'],
  ['de', 'Latn'],
])(
  'Android reads the language %s with the script %s, whatever the phone prefers',
  async (language, script) => {
    expect(await getSelectedModel('android', language, ['ko'])).toBe(script);
  },
);

test('Automatic on Android uses the first non-Latin script among the languages of the phone', async () => {
  expect(await getSelectedModel('android', null, ['en', 'ko', 'zh'])).toBe('Kore');
});

test('Automatic on Android uses Latin when no model has the script of the phone', async () => {
  expect(await getSelectedModel('android', null, ['ru'])).toBe('Latn');
});

test('Automatic on iOS leaves the detection to Vision', async () => {
  expect(await getSelectedModel('ios', null, ['ko'])).toBeNull();
});
