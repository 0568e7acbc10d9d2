import { showToast } from '@/design/toast';
import type { Settings } from '@/domain/model';
import { useMessages } from '@/i18n';
import { useStorage } from '@/storage/storage';
import { useStoredValue } from '@/storage/storedValue';

export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  const { settings } = useStorage();
  const messages = useMessages();

  function updateSettings(change: Partial<Settings>): void {
    settings
      .set({ ...settings.get(), ...change })
      .catch(() => showToast('error', messages.settings.saveFailed));
  }

  return [useStoredValue(settings), updateSettings];
}
