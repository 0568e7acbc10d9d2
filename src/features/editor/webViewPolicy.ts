import type { DOMProps } from 'expo/dom';

/** The page's own script has loaded by the time this applies, so nothing else needs to. Editors set inline styles. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'self' 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/** Expo generates the page's HTML, so the policy is added by script. */
export const PAGE_SETUP_SCRIPT = `document.head.append(Object.assign(document.createElement('meta'), {
  httpEquiv: 'Content-Security-Policy',
  content: ${JSON.stringify(CONTENT_SECURITY_POLICY)},
}));`;

/** Stands in for `onShouldStartLoadWithRequest`, which `@expo/dom-webview` lacks. Needs Chromium 102. */
export const NAVIGATION_GUARD_SCRIPT = `window.navigation?.addEventListener('navigate', (event) => {
  if (event.navigationType !== 'reload') event.preventDefault();
});`;

/** Tells whether `url` is the surface's own page. `bundlerHost` is undefined in a release build. */
export function isSurfacePage(url: string, bundlerHost: string | undefined): boolean {
  if (/^file:\/\/\/[^?#]*\/www\.bundle\/[\w-]+\.html$/.test(url)) return true;
  return (
    bundlerHost !== undefined && url.replace(/^https?:\/\//, '').startsWith(`${bundlerHost}/_expo/@dom/`)
  );
}

/**
 * Selects `@expo/dom-webview`. On Android, react-native-webview defines `injectedObjectJson()` only after
 * Expo's page has called it, so the page would fail to start.
 */
export const ANDROID_WEB_VIEW_PROPS: DOMProps = {
  useExpoDOMWebView: true,
  style: { flex: 1 },
  injectedJavaScript: PAGE_SETUP_SCRIPT + NAVIGATION_GUARD_SCRIPT,
};

export function createIosWebViewProps(bundlerHost: string | undefined): DOMProps {
  return {
    useExpoDOMWebView: false,
    style: { flex: 1 },
    injectedJavaScript: PAGE_SETUP_SCRIPT,
    onShouldStartLoadWithRequest: ({ url }) => isSurfacePage(url, bundlerHost),
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
    // The page scrolls inside itself, and the screen keeps it clear of the keyboard and the safe areas.
    scrollEnabled: false,
    contentInsetAdjustmentBehavior: 'never',
    hideKeyboardAccessoryView: true,
    keyboardDisplayRequiresUserAction: false,
  };
}
