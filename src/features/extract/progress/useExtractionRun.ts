import { useEffect, useState } from 'react';
import { getErrorCode, type ExtractionErrorCode } from '@/domain/extractionError';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';
import { extractDocument, removeIncomingCopy, type ExtractionRequest } from '../extractDocument';
import { runningExtractionIds } from '../pendingRequests';
import { createProgressTracker, EMPTY_PROGRESS, type ProgressSnapshot } from '../progressTracker';

type RunState =
  | { status: 'running' }
  | { status: 'failed'; errorCode: ExtractionErrorCode }
  | { status: 'done'; id: string; isOriginalLost: boolean };

const INITIAL_STATE: RunState = { status: 'running' };

interface ExtractionRun {
  state: RunState;
  progress: ProgressSnapshot;
  password: string | undefined;
  retry(password?: string): void;
}

/** Runs `initialRequest` while the component is mounted. Unmounting cancels it. */
export function useExtractionRun(initialRequest: ExtractionRequest): ExtractionRun {
  const services = useServices();
  const storage = useStorage();
  const [request, setRequest] = useState(initialRequest);
  const [state, setState] = useState(INITIAL_STATE);
  const [progress, setProgress] = useState(EMPTY_PROGRESS);

  useEffect(() => {
    const id = services.createId();
    const controller = new AbortController();
    const tracker = createProgressTracker(setProgress);
    const job = { ...request, id, batchId: null, signal: controller.signal, onProgress: tracker.report };

    function finish(finalState?: RunState): void {
      tracker.stop();
      runningExtractionIds.delete(id);
      if (finalState && !controller.signal.aborted) setState(finalState);
    }

    if (!request.isSample) runningExtractionIds.add(id);
    extractDocument(job, services, storage).then(
      ({ isOriginalLost }) => finish({ status: 'done', id, isOriginalLost }),
      (error: unknown) => finish({ status: 'failed', errorCode: getErrorCode(error) }),
    );
    return () => {
      controller.abort();
      finish();
    };
  }, [request, services, storage]);

  // Retry reads the picked copy again, so it stays until the screen closes.
  useEffect(
    () => () => void removeIncomingCopy(initialRequest.source, services.fileSystem),
    [initialRequest, services],
  );

  function retry(password = request.password): void {
    setState(INITIAL_STATE);
    setProgress(EMPTY_PROGRESS);
    setRequest({ ...request, password });
  }

  return { state, progress, password: request.password, retry };
}
