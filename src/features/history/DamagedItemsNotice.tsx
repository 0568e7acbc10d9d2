import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/Button';
import { ConfirmDialog } from '@/design/ConfirmDialog';
import { Notice } from '@/design/Notice';
import { useMessages } from '@/i18n';
import { useDeleteExtractions } from './useDeleteExtractions';

export function DamagedItemsNotice({ ids }: { ids: string[] }): ReactElement {
  const { common, history } = useMessages();
  const deleteExtractions = useDeleteExtractions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={WarningIcon}
        message={history.damaged(ids.length)}
        trailing={<Button variant="text" label={common.delete} onPress={() => setIsConfirming(true)} />}
      />
      {isConfirming && (
        <ConfirmDialog
          title={history.deleteDamagedTitle}
          message={history.deleteDamagedMessage}
          confirmLabel={common.delete}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            deleteExtractions(ids);
          }}
        />
      )}
    </>
  );
}
