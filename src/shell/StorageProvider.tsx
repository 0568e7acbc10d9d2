import { hide as hideSplashScreen } from 'expo-splash-screen';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { Screen } from '@/design/Screen';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { openStorage, StorageContext, type Storage } from '@/storage/storage';

/** Keeps the splash screen until the stored data is loaded, then provides it to `children`. */
export function StorageProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const messages = useMessages();
  const [storage, setStorage] = useState<Storage | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    openStorage(services)
      .then(setStorage, () => setHasFailed(true))
      .finally(hideSplashScreen);
  }, [services, hasFailed]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void storage?.extractions.flushIndex();
    });
    return () => subscription.remove();
  }, [storage]);

  if (hasFailed) {
    return (
      <Screen>
        <ScrollingEmptyState
          icon={WarningCircleIcon}
          tone="error"
          title={messages.startup.failedTitle}
          message={messages.startup.failedMessage}
          action={{ label: messages.common.retry, onPress: () => setHasFailed(false) }}
        />
      </Screen>
    );
  }
  return storage && <StorageContext value={storage}>{children}</StorageContext>;
}
