import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { showToast } from '@/design/toast';
import { useMessages } from '@/i18n';
import { getSourceName, type ExtractionRequest } from '../extractDocument';
import { pendingRequests } from '../pendingRequests';
import { useExtractionLauncher } from '../useExtractionLauncher';
import { FailureState } from './FailureState';
import { PasswordPrompt } from './PasswordPrompt';
import { RunningState } from './RunningState';
import { useExtractionRun } from './useExtractionRun';

function ExtractionProgress({ request }: { request: ExtractionRequest }): ReactElement {
  const messages = useMessages();
  const isFocused = useIsFocused();
  const { checkQuota } = useExtractionLauncher();
  const { state, progress, password, retry } = useExtractionRun(request);
  const { source } = request;

  useEffect(() => {
    if (state.status !== 'done' || !isFocused) return;
    if (state.isOriginalLost) showToast('info', messages.extract.originalNotKept);
    // The camera screen stays below this one until now, so that a failure or Cancel loses no page.
    if (source.kind === 'camera') router.back();
    router.replace({ pathname: '/editor/[id]', params: { id: state.id } });
  }, [state, isFocused, source, messages]);

  function retryWithinQuota(newPassword?: string): void {
    if (request.isSample || checkQuota()) retry(newPassword);
  }

  if (state.status !== 'failed') return <RunningState source={source} progress={progress} />;
  const sourceName = getSourceName(source);
  if (state.errorCode === 'BAD_PASSWORD') {
    return (
      <PasswordPrompt
        sourceName={sourceName}
        isIncorrect={password !== undefined}
        onSubmit={retryWithinQuota}
      />
    );
  }
  return (
    <FailureState sourceName={sourceName} errorCode={state.errorCode} onRetry={() => retryWithinQuota()} />
  );
}

export function ProgressScreen(): ReactElement {
  const { requestKey } = useLocalSearchParams<{ requestKey: string }>();
  const [request] = useState(() => pendingRequests.get(requestKey));

  useEffect(() => {
    pendingRequests.delete(requestKey);
  }, [requestKey]);

  return request ? <ExtractionProgress request={request} /> : <Redirect href="/" />;
}
