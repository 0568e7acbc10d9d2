import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { PinnedRegion } from '@/design/fontScale';
import { goBack } from '@/design/navigation';
import { NavigationBar } from '@/design/NavigationBar';
import { Screen } from '@/design/Screen';
import { useMessages } from '@/i18n';
import { DocumentEditor } from './components/DocumentEditor';
import { LoadingOverlay } from './components/LoadingOverlay';
import { useEditorDocument } from './useEditorDocument';

export function EditorScreen({ id }: { id: string }): ReactElement {
  const messages = useMessages();
  const state = useEditorDocument(id);

  if (state.status === 'ready') {
    return (
      <Screen>
        <PinnedRegion>
          <DocumentEditor document={state.document} />
        </PinnedRegion>
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationBar />
      {state.status === 'loading' ? (
        <LoadingOverlay />
      ) : (
        <ScrollingEmptyState
          icon={state.status === 'missing' ? FileDashedIcon : WarningCircleIcon}
          tone={state.status === 'missing' ? 'accent' : 'error'}
          {...messages.editor.unavailable[state.status]}
          action={
            state.status === 'failed'
              ? { label: messages.common.retry, onPress: state.retry }
              : { label: messages.editor.goBack, onPress: goBack }
          }
        />
      )}
    </Screen>
  );
}
