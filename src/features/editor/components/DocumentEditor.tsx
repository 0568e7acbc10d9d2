import { router } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { useHasLargeText } from '@/design/fontScale';
import { useSettings } from '@/features/settings/useSettings';
import type { SurfaceCommand, SurfaceControl, SurfaceState } from '../surface/protocol';
import type { EditorDocument } from '../useEditorDocument';
import { DocumentNotice } from './DocumentNotice';
import { EditorFooter } from './EditorFooter';
import { FindBar } from './FindBar';
import { FormatToolbar } from './FormatToolbar';
import { LoadingOverlay } from './LoadingOverlay';
import { SurfaceHost } from './SurfaceHost';
import { TableToolbar } from './TableToolbar';
import { TitleBlock } from './TitleBlock';
import { TopBar } from './TopBar';

export function DocumentEditor({ document }: { document: EditorDocument }): ReactElement {
  const [{ editorMode: mode }, updateSettings] = useSettings();
  const hasLargeText = useHasLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const controlRef = useRef<SurfaceControl>(null);
  const [surfaceState, setSurfaceState] = useState<SurfaceState | null>(null);
  const [isFinding, setIsFinding] = useState(false);
  const [query, setQuery] = useState('');
  const [isTitleFocused, setIsTitleFocused] = useState(false);

  const executeCommand = useCallback(
    (command: SurfaceCommand) => controlRef.current?.executeCommand?.(command),
    [],
  );

  function toggleFind(): void {
    // The find bar replaces the title field, which reports no blur when it is removed.
    setIsTitleFocused(false);
    setIsFinding(!isFinding);
  }

  function openOriginal(pageIndex?: number): void {
    void KeyboardController.dismiss();
    const pageParams = pageIndex === undefined ? {} : { page: pageIndex };
    router.navigate({ pathname: '/original/[id]', params: { id: document.id, ...pageParams } });
  }

  const onOpenOriginal = document.hasOriginal ? openOriginal : undefined;
  // The keyboard alone does not tell: iOS shows it before the title reports focus, and hides it after the blur.
  // The surface reports its blur asynchronously, so the title's focus takes precedence.
  const isEditingText = isKeyboardVisible && surfaceState?.hasFocus === true && !isTitleFocused;
  // While the text is being typed or searched, it takes the title's space.
  const isTitleShown = !isFinding && !isEditingText;
  const wordCount = surfaceState?.wordCount ?? null;

  return (
    <>
      <TopBar
        mode={mode}
        isFinding={isFinding}
        onChangeMode={(editorMode) => updateSettings({ editorMode })}
        onToggleFind={toggleFind}
        onOpenOriginal={isTitleShown || hasLargeText ? undefined : onOpenOriginal}
      />
      {isTitleShown && (
        <TitleBlock
          document={document}
          wordCount={wordCount}
          onFocusChange={setIsTitleFocused}
          onOpenOriginal={onOpenOriginal}
        />
      )}
      <DocumentNotice
        document={document}
        isHidden={!isTitleShown}
        wordCount={wordCount}
        onOpenOriginal={onOpenOriginal}
      />
      {isFinding && (
        <FindBar
          query={query}
          matchCount={surfaceState?.matchCount ?? 0}
          matchIndex={surfaceState?.matchIndex ?? 0}
          onChangeQuery={setQuery}
          onCommand={executeCommand}
        />
      )}
      <View style={styles.surface}>
        <SurfaceHost
          controlRef={controlRef}
          session={document.session}
          mode={mode}
          query={isFinding ? query : ''}
          onStateChange={setSurfaceState}
        />
        {!surfaceState && <LoadingOverlay />}
      </View>
      <View style={styles.controls}>
        {surfaceState?.isInTable && !isFinding && <TableToolbar onCommand={executeCommand} />}
        <FormatToolbar
          state={surfaceState}
          isKeyboardVisible={isKeyboardVisible}
          onCommand={executeCommand}
        />
        {!isKeyboardVisible && <EditorFooter document={document} mode={mode} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  controls: { backgroundColor: theme.colors.surface },
}));
