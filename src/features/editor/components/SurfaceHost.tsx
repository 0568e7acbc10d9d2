import Constants from 'expo-constants';
import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useRef, useState, type ReactElement, type RefObject } from 'react';
import { AppState, Platform, useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { EditorMode } from '@/domain/model';
import { useMessages } from '@/i18n';
import type { EditSession } from '../editSession';
import EditorSurface from '../surface/EditorSurface';
import type { SerializedChanges, SurfaceControl, SurfaceState } from '../surface/protocol';
import { ANDROID_WEB_VIEW_PROPS, createIosWebViewProps } from '../webViewPolicy';

const MAX_FONT_SCALE = 2.5;
const IOS_WEB_VIEW_PROPS = createIosWebViewProps(Constants.expoConfig?.hostUri);

interface SurfaceHostProps {
  controlRef: RefObject<SurfaceControl | null>;
  session: EditSession;
  mode: EditorMode;
  query: string;
  onStateChange: (state: SurfaceState) => void;
}

/** Connects the surface to `session` and the theme. It is memoized, since each render crosses the bridge. */
export const SurfaceHost = memo(function SurfaceHost({
  controlRef,
  session,
  mode,
  query,
  onStateChange,
}: SurfaceHostProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const { fontScale } = useWindowDimensions();
  const messages = useMessages();
  const [loadCount, setLoadCount] = useState(0);
  const [surfaceKey, setSurfaceKey] = useState(0);
  const revisionAtBlur = useRef<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      // Another screen on the same extraction has edited it, so the text in this surface is outdated.
      const isOutdated = revisionAtBlur.current !== null && revisionAtBlur.current !== session.revision;
      if (isOutdated) setLoadCount((count) => count + 1);
      return () => {
        revisionAtBlur.current = session.revision;
        void session.save();
      };
    }, [session]),
  );

  async function applyChanges(changes: SerializedChanges): Promise<void> {
    session.applyChanges(changes);
    // The last keystroke can arrive after the app has left the foreground, where timers stop.
    if (AppState.currentState === 'background') void session.save();
  }

  /** An Android WebView cannot be reused after its render process has ended. */
  function remountSurface(): void {
    // Expo assigns the ref only while it is null, and the old value is bound to the old WebView.
    controlRef.current = null;
    setSurfaceKey((key) => key + 1);
  }

  const isAndroid = Platform.OS === 'android';
  // Android's WebView applies the system text size itself.
  const surfaceFontScale = isAndroid ? 1 : Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <EditorSurface
      key={surfaceKey}
      ref={controlRef}
      dom={
        isAndroid ? { ...ANDROID_WEB_VIEW_PROPS, onRenderProcessGone: remountSurface } : IOS_WEB_VIEW_PROPS
      }
      loadCount={loadCount}
      mode={mode}
      query={query}
      fontScale={surfaceFontScale}
      labels={messages.editor.surface}
      colors={{
        surface: colors.surface,
        surfaceMuted: colors.surfaceMuted,
        outline: colors.outline,
        text: colors.onSurface,
        textMuted: colors.onSurfaceMuted,
        accent: colors.accent,
        accentText: colors.onAccentContainer,
        match: colors.warning,
      }}
      loadMarkdown={async () => session.getMarkdown()}
      onChanges={applyChanges}
      onStateChange={async (state) => onStateChange(state)}
    />
  );
});
