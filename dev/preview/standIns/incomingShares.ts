import type { IncomingShare, IncomingShares } from '@/services/incomingShares';
import { chooseFiles } from './pickers';

const listeners = new Set<(share: IncomingShare) => void>();

function deliverShare(share: IncomingShare): void {
  for (const listener of listeners) listener(share);
}

export async function simulateFileShare(): Promise<void> {
  const files = await chooseFiles({ multiple: true });
  if (files.length > 0) deliverShare({ kind: 'files', files });
}

export function simulateTextShare(text: string): void {
  deliverShare({ kind: 'text', text });
}

export const incomingShares: IncomingShares = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

// Browser tests simulate shares through this property.
Object.assign(window, { previewShares: { simulateFileShare, simulateTextShare } });
