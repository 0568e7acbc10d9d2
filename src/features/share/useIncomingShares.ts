import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/design/toast';
import { findWebAddress } from '@/domain/webAddress';
import { savePendingEdits } from '@/features/editor/sessionRegistry';
import { useExtractionLauncher } from '@/features/extract/useExtractionLauncher';
import { useMessages } from '@/i18n';
import type { IncomingShare } from '@/services/incomingShares';
import { useServices } from '@/services/services';

/** Starts an extraction for whatever another app shares with Plainleaf. */
export function useIncomingShares(dismissModals: () => void): void {
  const { incomingShares } = useServices();
  const messages = useMessages();
  const { launch, launchFiles } = useExtractionLauncher();

  const receiveShare = useEffectEvent(async (share: IncomingShare) => {
    if (share.kind === 'unreadable') return showToast('error', messages.errors.CORRUPT.title);
    // An edit that cannot be written stays in memory and is retried, so the share can go ahead.
    await savePendingEdits();
    dismissModals();
    if (share.kind === 'files') return launchFiles(share.files);
    const url = findWebAddress(share.text);
    if (url === null) showToast('info', messages.share.noLink);
    else launch({ source: { kind: 'url', url } });
  });

  useEffect(() => incomingShares.subscribe((share) => void receiveShare(share)), [incomingShares]);
}
