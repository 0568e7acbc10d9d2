import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/Button';
import { goBack } from '@/design/navigation';
import { Sheet } from '@/design/Sheet';
import { Text } from '@/design/Text';
import { TextField } from '@/design/TextField';
import { showToast } from '@/design/toast';
import { useSingleFlight } from '@/design/useSingleFlight';
import { useBatchQueue } from '@/features/batch/BatchQueueProvider';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { clearAllCaches } from '@/storage/cacheDirectories';
import { useStorage } from '@/storage/storage';

const CONFIRMATION_WORD = 'DELETE';

export function ClearHistorySheet(): ReactElement {
  const { settings: messages, history } = useMessages();
  const { fileSystem } = useServices();
  const { extractions } = useStorage();
  const navigation = useNavigation();
  const batchQueue = useBatchQueue();
  const [typedWord, setTypedWord] = useState('');
  const { isRunning, run } = useSingleFlight(() => showToast('error', history.deleteFailed));

  async function clearHistory(): Promise<void> {
    await batchQueue.clear();
    await extractions.removeAll();
    await clearAllCaches(fileSystem);
    showToast('success', messages.historyCleared);
    // The user may have closed the sheet in the meantime.
    if (navigation.isFocused()) goBack();
  }

  return (
    <Sheet
      title={messages.clearHistory}
      footer={
        <Button
          variant="danger"
          label={messages.clearHistoryAction}
          isDisabled={typedWord.trim() !== CONFIRMATION_WORD}
          isBusy={isRunning}
          onPress={() => run(clearHistory)}
        />
      }
    >
      <Text color="onSurfaceMuted">{messages.clearHistoryMessage}</Text>
      <TextField
        label={messages.clearHistoryPrompt(CONFIRMATION_WORD)}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
