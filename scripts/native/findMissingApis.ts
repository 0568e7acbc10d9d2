import { Linter } from 'eslint';

/** Globals beyond ECMAScript 2022, by what installs them. */
const RUNTIME_GLOBALS = {
  hermes: 'HermesInternal Intl TextEncoder atob btoa',
  metro: '__d __r __DEV__ __METRO_GLOBAL_PREFIX__ process',
  reactNative: `AbortController AbortSignal Blob ErrorUtils Event EventTarget File FileReader FormData Headers Request
    Response WebSocket XMLHttpRequest alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
    clearTimeout console global navigator performance queueMicrotask requestAnimationFrame requestIdleCallback self
    setImmediate setInterval setTimeout window`,
  expo: 'DOMException ReadableStream TextDecoder URL URLSearchParams expo fetch structuredClone',
};

/** Parts of ECMAScript 2022 that Hermes lacks. */
const MISSING_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

/** Hermes lacks these, or gained them so recently that the app does not rely on them. */
const MISSING_STATIC_MEMBERS = {
  Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  Array: 'fromAsync',
  Map: 'groupBy',
  Object: 'groupBy',
  Promise: 'try',
  RegExp: 'escape',
  Uint8Array: 'fromBase64 fromHex',
};
const MISSING_METHODS =
  'toSorted isWellFormed toWellFormed isSubsetOf isSupersetOf isDisjointFrom symmetricDifference';

const splitNames = (names: string): string[] => names.split(/\s+/);

const LINTER_CONFIG: Linter.Config = {
  linterOptions: { noInlineConfig: true },
  languageOptions: {
    ecmaVersion: 2022,
    sourceType: 'script',
    globals: Object.fromEntries(
      Object.values(RUNTIME_GLOBALS)
        .flatMap(splitNames)
        .map((name) => [name, 'writable']),
    ),
  },
  rules: {
    'no-undef': 'error',
    'no-restricted-globals': ['error', ...MISSING_GLOBALS],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, names]) =>
        splitNames(names).map((property) => ({ object, property })),
      ),
      ...splitNames(MISSING_METHODS).map((property) => ({ property })),
    ],
  },
};

export interface ApiUse {
  name: string;
  lineIndex: number;
  columnIndex: number;
}

/** Returns where `code` names an API that Hermes lacks, with the polyfills of React Native and Expo. */
export function findMissingApis(code: string): ApiUse[] {
  const messages = new Linter().verify(code, LINTER_CONFIG);
  return messages
    .filter(({ severity }) => severity === 2)
    .map(({ fatal, message, line, column }) => {
      const name = /'([^']+)'/.exec(message)?.[1];
      if (fatal || !name) throw new Error(`The code does not parse at ${line}:${column}: ${message}`);
      return { name, lineIndex: line - 1, columnIndex: column - 1 };
    });
}
