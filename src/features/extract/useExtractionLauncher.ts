import { router } from 'expo-router';
import { showToast } from '@/design/toast';
import { getPlan, type Plan } from '@/domain/plan';
import { getRemainingCount } from '@/domain/quota';
import { MAX_BATCH_FILE_COUNT, type SourceFile } from '@/domain/source';
import { useBatchQueue } from '@/features/batch/BatchQueueProvider';
import { openUpgrade } from '@/features/upgrade/openUpgrade';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';
import type { ExtractionRequest } from './extractDocument';
import { runningExtractionIds, pendingRequests } from './pendingRequests';

interface ExtractionLauncher {
  /** Returns whether another extraction is allowed now, and opens Upgrade when it is not. */
  checkQuota(onUpgraded?: () => void): boolean;
  /** Opens the progress screen, or Upgrade at the daily limit. */
  launch(request: ExtractionRequest, navigation?: 'push' | 'replace'): void;
  /** Extracts one file, or sends several to the batch queue. */
  launchFiles(files: SourceFile[]): void;
}

/** The one way to start an extraction, so that the daily limit and the Pro rules apply to every source. */
export function useExtractionLauncher(): ExtractionLauncher {
  const { clock, createId } = useServices();
  const { entitlement, usage } = useStorage();
  const batchQueue = useBatchQueue();
  const messages = useMessages();
  const getCurrentPlan = (): Plan => getPlan(entitlement.get(), clock.getNow());

  function checkQuota(onUpgraded?: () => void): boolean {
    const remainingCount = getRemainingCount(getCurrentPlan(), usage.get(), clock.getNow());
    const isAllowed = remainingCount === null || remainingCount > runningExtractionIds.size;
    if (!isAllowed) openUpgrade('limit', onUpgraded);
    return isAllowed;
  }

  function launch(request: ExtractionRequest, navigation: 'push' | 'replace' = 'push'): void {
    if (!request.isSample && !checkQuota(() => launch(request, navigation))) return;
    const requestKey = createId();
    pendingRequests.set(requestKey, request);
    router[navigation]({ pathname: '/extract', params: { requestKey } });
  }

  function launchFiles(files: SourceFile[]): void {
    const [file, ...otherFiles] = files;
    if (!file) return;
    if (otherFiles.length === 0) launch({ source: { kind: 'file', file } });
    else if (!getCurrentPlan().allowsBatch) openUpgrade('batch', () => launchFiles(files));
    else if (batchQueue.addFiles(files)) router.navigate('/batch');
    else showToast('error', messages.batch.tooManyFiles(MAX_BATCH_FILE_COUNT));
  }

  return { checkQuota, launch, launchFiles };
}
