import { ChangeSet } from '@codemirror/state';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EditSession } from '../editSession';
import { SurfaceHost } from './SurfaceHost';

const mockOnRender = jest.fn();
const mockOnMount = jest.fn();

jest.mock('expo-router', () => ({ useFocusEffect: () => {} }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }] }));
jest.mock('react-native-unistyles', () => ({ useUnistyles: () => ({ theme: { colors: {} } }) }));
jest.mock('../surface/EditorSurface', () => {
  const { useEffect } = jest.requireActual('react');
  return function MockSurface(props: object) {
    mockOnRender(props);
    useEffect(() => void mockOnMount(), []);
    return null;
  };
});

function renderHost(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const session = new EditSession(
    { title: 'Lease', markdown: 'Rent is due.' },
    { saveEdit: async () => {}, onSaveFailure: () => {} },
  );
  const controlRef = { current: {} };
  render(
    <SurfaceHost controlRef={controlRef} session={session} mode="rich" query="" onStateChange={() => {}} />,
  );
  return { controlRef, getProps: () => mockOnRender.mock.lastCall[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

test('the initial props hold neither the title nor the text', () => {
  const { getProps } = renderHost('ios');
  expect(JSON.stringify(getProps())).not.toMatch(/Lease|Rent/);
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('on %s, useExpoDOMWebView is %s', (platform, expected) => {
  expect(renderHost(platform).getProps().dom.useExpoDOMWebView).toBe(expected);
});

test('the surface is remounted with a null control ref after the render process ends', () => {
  const { controlRef, getProps } = renderHost('android');
  act(() => getProps().dom.onRenderProcessGone());
  expect(mockOnMount).toHaveBeenCalledTimes(2);
  expect(controlRef.current).toBeNull();
});

test('a remounted surface loads the edited text', async () => {
  const { getProps } = renderHost('android');
  await getProps().onChanges(ChangeSet.of({ from: 0, insert: '# ' }, 'Rent is due.'.length).toJSON());
  act(() => getProps().dom.onRenderProcessGone());
  expect(await getProps().loadMarkdown()).toBe('# Rent is due.');
});
