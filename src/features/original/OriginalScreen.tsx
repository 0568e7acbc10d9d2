import { useLocalSearchParams } from 'expo-router';
import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { goBack } from '@/design/navigation';
import { NavigationBar } from '@/design/NavigationBar';
import { Screen } from '@/design/Screen';
import { useLoadedValue } from '@/design/useLoadedValue';
import { PasswordPrompt } from '@/features/extract/progress/PasswordPrompt';
import { useExtractionLauncher } from '@/features/extract/useExtractionLauncher';
import { useMessages } from '@/i18n';
import type { ExtractionFile } from '@/storage/fileFormats';
import type { Original } from '@/storage/originalStore';
import { useStorage } from '@/storage/storage';
import { OriginalViewer } from './OriginalViewer';

interface KeptOriginalProps {
  file: ExtractionFile;
  original: Original;
  pageParameter: string | undefined;
}

function KeptOriginal({ file, original, pageParameter }: KeptOriginalProps): ReactElement {
  const { launch } = useExtractionLauncher();
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);
  const { pages, extraction } = file;

  function submitPassword(typedPassword: string): void {
    setPassword(typedPassword);
    setIsLocked(false);
  }

  function readAgain(uri: string): void {
    const pdf = { uri, name: extraction.sourceName, byteCount: null };
    launch({ source: { kind: 'file', file: pdf }, password, forcesOcr: true }, 'replace');
  }

  if (isLocked) {
    return (
      <PasswordPrompt
        sourceName={extraction.sourceName}
        isIncorrect={password !== undefined}
        onSubmit={submitPassword}
      />
    );
  }
  return (
    <OriginalViewer
      source={{ original, password, onBadPassword: () => setIsLocked(true) }}
      pages={pages}
      initialIndex={pages[Number(pageParameter)]?.index ?? 0}
      onReadAgain={original.kind === 'pdf' ? () => readAgain(original.uri) : undefined}
    />
  );
}

export function OriginalScreen(): ReactElement {
  const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
  const { original: messages, common } = useMessages();
  const { extractions, originals } = useStorage();
  const stored = useLoadedValue(
    useCallback(() => Promise.all([extractions.read(id), originals.find(id)]), [extractions, originals, id]),
  );
  const [file, original] = stored.status === 'loaded' ? stored.value : [];

  if (file && original) return <KeptOriginal file={file} original={original} pageParameter={page} />;
  return (
    <Screen>
      <NavigationBar title={messages.title} />
      {stored.status !== 'loading' && (
        <ScrollingEmptyState
          icon={FileDashedIcon}
          title={messages.missingTitle}
          message={messages.missingMessage}
          action={{ label: common.back, onPress: goBack }}
        />
      )}
    </Screen>
  );
}
