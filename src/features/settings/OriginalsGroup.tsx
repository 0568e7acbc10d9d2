import { useFocusEffect } from 'expo-router';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { useCallback, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/design/ConfirmDialog';
import { ListGroup } from '@/design/ListGroup';
import { ListRow } from '@/design/ListRow';
import { showToast } from '@/design/toast';
import { Toggle } from '@/design/Toggle';
import { useLocaleTag, useMessages } from '@/i18n';
import { useStorage } from '@/storage/storage';
import { formatByteCount } from './formatByteCount';
import { useSettings } from './useSettings';

export function OriginalsGroup(): ReactElement {
  const { settings: messages, history } = useMessages();
  const localeTag = useLocaleTag();
  const { originals } = useStorage();
  const [settings, updateSettings] = useSettings();
  const [byteCount, setByteCount] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const measureOriginals = useCallback(() => {
    originals.getByteCount().then(setByteCount, () => setByteCount(null));
  }, [originals]);
  useFocusEffect(measureOriginals);

  function removeOriginals(): void {
    setIsConfirming(false);
    originals.removeAll().then(measureOriginals, () => showToast('error', history.deleteFailed));
  }

  return (
    <>
      <ListGroup label={messages.storageSection}>
        <ListRow
          icon={ArchiveIcon}
          title={messages.keepOriginals}
          subtitle={messages.keepOriginalsHint}
          trailing={
            <Toggle
              label={messages.keepOriginals}
              isOn={settings.keepsOriginals}
              onChange={(keepsOriginals) => updateSettings({ keepsOriginals })}
            />
          }
        />
        <ListRow
          icon={BroomIcon}
          title={messages.removeOriginals}
          value={byteCount === null ? undefined : formatByteCount(byteCount, localeTag)}
          isDisabled={byteCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={messages.removeOriginalsTitle}
          message={messages.removeOriginalsMessage}
          confirmLabel={messages.remove}
          onConfirm={removeOriginals}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
