import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';
import { BatchQueue, type BatchItem } from './batchQueue';

const BatchQueueContext = createContext<BatchQueue | null>(null);

export function BatchQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const storage = useStorage();
  const [queue] = useState(() => new BatchQueue(services, storage));

  useEffect(() => {
    void queue.restore();
  }, [queue]);

  return <BatchQueueContext value={queue}>{children}</BatchQueueContext>;
}

export function useBatchQueue(): BatchQueue {
  const queue = use(BatchQueueContext);
  if (!queue) throw new Error('useBatchQueue requires a BatchQueueProvider');
  return queue;
}

export function useBatchItems(): BatchItem[] {
  return useStore(useBatchQueue().state, (state) => state.items);
}
