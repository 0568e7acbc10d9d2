import { showToast } from '@/design/toast';
import { useMessages } from '@/i18n';
import { useStorage } from '@/storage/storage';

export function useDeleteExtractions(): (ids: string[]) => void {
  const { extractions } = useStorage();
  const messages = useMessages();
  return (ids) => {
    Promise.all(ids.map((id) => extractions.remove(id))).catch(() =>
      showToast('error', messages.history.deleteFailed),
    );
  };
}
