import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack } from '@/design/navigation';
import { PasswordPrompt } from '@/features/extract/progress/PasswordPrompt';
import { useBatchItems, useBatchQueue } from './BatchQueueProvider';

export function BatchPasswordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queue = useBatchQueue();
  const item = useBatchItems().find((other) => other.id === id);
  if (!item) return <Redirect href="/" />;

  function retryWithPassword(password: string): void {
    queue.retry(id, password);
    goBack();
  }

  return (
    <PasswordPrompt
      sourceName={item.sourceName}
      isIncorrect={item.password !== undefined}
      onSubmit={retryWithPassword}
    />
  );
}
